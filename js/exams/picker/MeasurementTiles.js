import {get} from 'react-hook-form';
import {Field, Tile, TileGrid} from '../../components';
import {capitalizeText} from '../../utilities/Formatting';
import {isMeasured, MINUS_SIGN} from '../formatting';
import {RANGES} from '../measurements';
import {AcuityTiles} from './AcuityTiles';
import {DigitTiles} from './DigitTiles';
import {DioptreTiles} from './DioptreTiles';

const PRISM_BASES = ['up', 'down', 'in', 'out'];

function createStepShortcuts(value, step, normalize = (result) => result) {
  return [
    {label: `${MINUS_SIGN}${step}`, value: isMeasured(value) ? normalize(value - step) : null},
    {label: `+${step}`, value: isMeasured(value) ? normalize(value + step) : null},
  ];
}

/** The tiles for one `measurement` of `exam`. `onChange` takes the `{name: value}` fields that a tap changes. */
export function MeasurementTiles({measurement, exam, lastExam, onChange}) {
  const {kind, name, eye} = measurement;
  const value = get(exam, name);
  const lastValue = get(lastExam, name);
  const tileProps = {value, onChange: (nextValue) => onChange({[name]: nextValue})};

  switch (kind) {
    case 'sphere': {
      const defaultSign = Math.sign(lastValue ?? exam.od.sphere) || -1;
      return (
        <DioptreTiles {...tileProps} maxMagnitude={RANGES.sphere.max} zeroLabel="Plano" defaultSign={defaultSign} />
      );
    }
    case 'cylinder':
      return <DioptreTiles {...tileProps} maxMagnitude={-RANGES.cylinder.min} zeroLabel="DS" />;
    case 'axis': {
      const shortcuts = [
        {label: '090', value: 90},
        {label: '180', value: 180},
        ...createStepShortcuts(value, 5, (axis) => (axis + 180) % 180 || 180),
      ];
      return <DigitTiles {...tileProps} digitCount={3} shortcuts={shortcuts} />;
    }
    case 'acuity':
      return <AcuityTiles {...tileProps} referenceValue={exam.od.acuity ?? lastValue} />;
    case 'add':
      return <DioptreTiles {...tileProps} maxMagnitude={RANGES.add.max} />;
    case 'prism':
      return (
        <>
          <DioptreTiles {...tileProps} maxMagnitude={RANGES.prism.max} />
          <Field label="Base">
            <TileGrid columns={4} minTileWidth={64} role="radiogroup" aria-label="Base">
              {PRISM_BASES.map((base) => (
                <Tile
                  key={base}
                  label={capitalizeText(base)}
                  aria-label={`Base ${base}`}
                  selected={base === exam[eye.key].prismBase}
                  onPress={() => onChange({[`${eye.key}.prismBase`]: base})}
                />
              ))}
            </TileGrid>
          </Field>
        </>
      );
    default:
      return <DigitTiles {...tileProps} digitCount={2} shortcuts={createStepShortcuts(value, RANGES[kind].step)} />;
  }
}
