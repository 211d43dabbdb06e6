import {useState} from 'react';
import {Tile, TileGrid} from '../../components';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

/** A keypad whose first digit replaces the value. `shortcuts` are `{label, value}` tiles above it. */
export function DigitTiles({value, onChange, digitCount, shortcuts}) {
  const [digits, setDigits] = useState('');

  function appendDigit(digit) {
    // "Clear" sets `value` to null from outside, which also discards the typed digits.
    const continuesNumber = value !== null && digits.length < digitCount;
    const nextDigits = continuesNumber ? digits + digit : digit;
    setDigits(nextDigits);
    onChange(Number(nextDigits));
  }

  function applyShortcut(shortcut) {
    setDigits('');
    onChange(shortcut.value);
  }

  return (
    <>
      <TileGrid columns={shortcuts.length} minTileWidth={40}>
        {shortcuts.map((shortcut) => (
          <Tile
            key={shortcut.label}
            label={shortcut.label}
            disabled={shortcut.value === null}
            onPress={() => applyShortcut(shortcut)}
          />
        ))}
      </TileGrid>
      <TileGrid columns={5} minTileWidth={32}>
        {DIGITS.map((digit) => (
          <Tile key={digit} label={digit} onPress={() => appendDigit(digit)} />
        ))}
      </TileGrid>
    </>
  );
}
