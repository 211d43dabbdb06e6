import {useController, useWatch} from 'react-hook-form';
import {Avatar, Button, Column, Row, useSnackbar} from '../../components';
import {useDevice} from '../../utilities/DeviceContext';
import {OptometristAvatar} from './OptometristAvatar';

const PHOTO_SIZE = 88;

/** Holds null for no photo, `{photoId}` for the saved one, or `{file}` for one that was picked from the gallery. */
export function PhotoField({name, optometristId}) {
  const device = useDevice();
  const showSnackbar = useSnackbar();
  const {field} = useController({name});
  const displayName = useWatch({name: 'displayName'});
  const photo = field.value;
  const avatarProps = {
    name: displayName,
    icon: displayName.trim() ? undefined : 'account-outline',
    // A new profile's name changes with each keystroke, and the tone derived from it would flicker.
    tone: optometristId ? undefined : 'primary',
    size: PHOTO_SIZE,
  };

  async function pickPhoto() {
    try {
      const file = await device.files.pickPhoto();
      if (file) {
        field.onChange({file});
      }
    } catch {
      showSnackbar('Couldn’t open that photo. Try another one.', {tone: 'error'});
    }
  }

  return (
    <Row gap="lg" wrap>
      {photo?.photoId ? (
        <OptometristAvatar optometristId={optometristId} {...avatarProps} />
      ) : (
        <Avatar source={photo && {uri: photo.file.uri}} {...avatarProps} />
      )}
      <Column gap="none" align="flex-start">
        <Button
          variant="text"
          compact
          icon="image-outline"
          label={photo ? 'Change photo' : 'Add photo'}
          onPress={pickPhoto}
        />
        {photo && (
          <Button
            variant="destructive"
            compact
            icon="trash-can-outline"
            label="Remove photo"
            onPress={() => field.onChange(null)}
          />
        )}
      </Column>
    </Row>
  );
}
