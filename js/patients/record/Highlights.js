import {Chip, Row, Touchable} from '../../components';
import {HISTORY_KINDS} from '../history/historyKinds';

// A chip is always in view, so its length is bounded. Its count shows that there is more to read.
const MAX_ALLERGY_TEXT_LENGTH = 90;
const MAX_FAMILY_TEXT_LENGTH = 36;

function getTexts(highlights, kind) {
  return highlights.filter((entry) => entry.kind === kind).map((entry) => entry.text);
}

function joinWithinLength(texts, maxLength) {
  const characters = [...texts.join(', ')];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : characters.join('');
}

export function AllergyChip({highlights}) {
  const allergies = getTexts(highlights, 'allergy');
  if (allergies.length === 0) {
    return <Chip label="No allergies recorded" />;
  }
  const heading = allergies.length === 1 ? 'Allergy' : `${allergies.length} allergies`;
  const {icon, tone} = HISTORY_KINDS.allergy;
  return <Chip icon={icon} tone={tone} label={`${heading}: ${joinWithinLength(allergies, MAX_ALLERGY_TEXT_LENGTH)}`} />;
}

export function Highlights({patient, highlights, showsFamily, onPress}) {
  const familyHistory = getTexts(highlights, 'family');
  return (
    <Touchable accessibilityHint="Opens the history" hitSlop={10} onPress={onPress}>
      <Row wrap>
        {patient.archived && <Chip icon="archive-outline" tone="warning" label="Archived" />}
        <AllergyChip highlights={highlights} />
        {showsFamily && familyHistory.length > 0 && (
          <Chip label={`Family: ${joinWithinLength(familyHistory, MAX_FAMILY_TEXT_LENGTH)}`} />
        )}
      </Row>
    </Touchable>
  );
}
