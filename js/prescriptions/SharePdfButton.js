import {Button, useSnackbar} from '../components';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';

export function SharePdfButton({prescription, ...props}) {
  const {files} = useDevice();
  const {getAuthenticatedSource} = useSession();
  const showSnackbar = useSnackbar();

  async function sharePdf() {
    const {uri, headers} = getAuthenticatedSource(`/prescriptions/${prescription.id}/pdf`);
    const fileName = `Prescription ${prescription.issuedOn}.pdf`;
    try {
      await files.shareDownload({url: uri, headers, fileName, mimeType: 'application/pdf'});
    } catch (error) {
      const message =
        error.status === 404 ? 'This prescription is no longer available.' : 'Couldn’t get the PDF. Try again.';
      showSnackbar(message, {tone: 'error'});
    }
  }

  return (
    <Button label="Share or print" icon="share-variant-outline" requiresConnection onPress={sharePdf} {...props} />
  );
}
