import {useState} from 'react';
import {Tile, TileGrid} from '../../components';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

/** A keypad whose first digit replaces the value. `shortcuts` are `{label, value}` tiles above it. */
export function DigitTiles({onChange, digitCount, shortcuts}) {
  const [digits, setDigits] = useState('');

  function appendDigit(digit) {
    const nextDigits = digits.length < digitCount ? digits + digit : digit;
    setDigits(nextDigits);
    onChange(Number(nextDigits));
  }

  function applyShortcut(value) {
    setDigits('');
    onChange(value);
  }

  return (
    <>
      <TileGrid columns={shortcuts.length} minTileWidth={48}>
        {shortcuts.map(({label, value}) => (
          <Tile key={label} label={label} disabled={value === null} onPress={() => applyShortcut(value)} />
        ))}
      </TileGrid>
      <TileGrid columns={5} minTileWidth={40}>
        {DIGITS.map((digit) => (
          <Tile key={digit} label={digit} onPress={() => appendDigit(digit)} />
        ))}
      </TileGrid>
    </>
  );
}
