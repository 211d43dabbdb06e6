import {useState} from 'react';
import {Tabs, Tile, TileGrid} from '../../components';
import {useSession} from '../../utilities/SessionContext';
import {MINUS_SIGN} from '../formatting';

const SCALES = [
  {
    value: 'feet',
    label: '20/20',
    hasLetterCounts: true,
    lines: [15, 20, 25, 30, 40, 50, 60, 70, 80, 100, 200, 400].map((distance) => `20/${distance}`),
  },
  {
    value: 'metres',
    label: '6/6',
    hasLetterCounts: true,
    lines: [4, 5, 6, 7.5, 9, 12, 15, 18, 24, 30, 36, 60].map((distance) => `6/${distance}`),
  },
  {
    value: 'decimal',
    label: 'Decimal',
    lines: ['1.5', '1.2', '1.0', '0.9', '0.8', '0.7', '0.6', '0.5', '0.4', '0.3', '0.2', '0.1'],
  },
  {value: 'lowVision', label: 'Low', lines: ['CF', 'HM', 'LP', 'NLP']},
];

// The letters missed on the line, or read on the next one.
const LETTER_COUNTS = ['-2', '-1', '+1', '+2'];

function splitAcuity(acuity) {
  const [, line, letterCount = ''] = /^(.*?)([+-]\d)?$/.exec(acuity ?? '');
  return {line, letterCount};
}

function findScale(acuity) {
  return SCALES.find(({lines}) => lines.includes(splitAcuity(acuity).line));
}

/** Opens on the scale of `value` or of `referenceValue`, or else on the one that is usual in the practice's region. */
export function AcuityTiles({value, onChange, referenceValue}) {
  const {timeZone} = useSession();
  const [scale, setScale] = useState(
    findScale(value) ?? findScale(referenceValue) ?? SCALES[timeZone.startsWith('America/') ? 0 : 1],
  );
  const {line, letterCount} = splitAcuity(value);

  return (
    <>
      <Tabs
        options={SCALES}
        value={scale.value}
        onChange={(key) => setScale(SCALES.find((item) => item.value === key))}
      />
      <TileGrid columns={4} minTileWidth={64} role="radiogroup" aria-label="Line read">
        {scale.lines.map((option) => (
          <Tile key={option} label={option} selected={option === line} onPress={() => onChange(option)} />
        ))}
      </TileGrid>
      {scale.hasLetterCounts && (
        <TileGrid columns={4} minTileWidth={40} role="radiogroup" aria-label="Letters missed or gained">
          {LETTER_COUNTS.map((option) => (
            <Tile
              key={option}
              label={option.replace('-', MINUS_SIGN)}
              selected={option === letterCount}
              disabled={!scale.lines.includes(line)}
              onPress={() => onChange(option === letterCount ? line : line + option)}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
}
