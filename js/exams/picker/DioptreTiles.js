import {useState} from 'react';
import {Tile, TileGrid} from '../../components';
import {isMeasured, MINUS_SIGN} from '../formatting';

const FRACTIONS = [0, 0.25, 0.5, 0.75];
const LAST_LOW_INTEGER = 10;

function createRange(first, last) {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

/**
 * Builds a value from a sign, an integer part and a quarter. `zeroLabel` adds the row of signs and names its tile
 * for 0; without it the value is positive.
 */
export function DioptreTiles({value, onChange, maxMagnitude, zeroLabel, defaultSign = zeroLabel ? -1 : 1}) {
  const magnitude = Math.abs(value ?? 0);
  const integer = Math.trunc(magnitude);
  const fraction = magnitude - integer;
  // 0 and null carry no sign, so the sign chosen before the digits is kept here.
  const [pendingSign, setPendingSign] = useState(Math.sign(value) || defaultSign);
  const [showsHighIntegers, setShowsHighIntegers] = useState(integer > LAST_LOW_INTEGER);
  const sign = Math.sign(value) || pendingSign;
  const hasValue = isMeasured(value);
  const integers = showsHighIntegers
    ? createRange(LAST_LOW_INTEGER + 1, maxMagnitude)
    : createRange(0, Math.min(LAST_LOW_INTEGER, maxMagnitude));

  function setMagnitude(nextMagnitude, nextSign = sign) {
    // `|| 0` turns −0 into 0.
    onChange(nextSign * Math.min(nextMagnitude, maxMagnitude) || 0);
  }

  function setSign(nextSign) {
    setPendingSign(nextSign);
    if (value) {
      setMagnitude(magnitude, nextSign);
    }
  }

  return (
    <>
      {zeroLabel ? (
        <TileGrid columns={3} minTileWidth={48} role="radiogroup" aria-label="Sign">
          <Tile label={MINUS_SIGN} aria-label="Minus" selected={sign < 0} onPress={() => setSign(-1)} />
          <Tile label="+" aria-label="Plus" selected={sign > 0} onPress={() => setSign(1)} />
          <Tile label={zeroLabel} active={value === 0} onPress={() => onChange(0)} />
        </TileGrid>
      ) : null}
      <TileGrid columns={6} minTileWidth={48} role="radiogroup" aria-label="Whole dioptres">
        {integers.map((option) => (
          <Tile
            key={option}
            label={String(option)}
            selected={hasValue && option === integer}
            onPress={() => setMagnitude(option + fraction)}
          />
        ))}
        {maxMagnitude > LAST_LOW_INTEGER && (
          <Tile
            label={showsHighIntegers ? '<11' : '11+'}
            aria-label={showsHighIntegers ? 'Show 0 to 10' : 'Show 11 and above'}
            onPress={() => setShowsHighIntegers(!showsHighIntegers)}
          />
        )}
      </TileGrid>
      <TileGrid columns={4} minTileWidth={40} role="radiogroup" aria-label="Quarter dioptres">
        {FRACTIONS.map((option) => (
          <Tile
            key={option}
            label={option.toFixed(2).slice(1)}
            selected={hasValue && option === fraction}
            disabled={integer + option > maxMagnitude}
            onPress={() => setMagnitude(integer + option)}
          />
        ))}
      </TileGrid>
    </>
  );
}
