import {Button, useShareDownload} from '../components';

const ERROR_MESSAGES = {404: 'This prescription is no longer available.', default: 'Couldn’t get the PDF. Try again.'};

export function SharePdfButton({prescription, ...props}) {
  const shareDownload = useShareDownload();
  const sharePdf = () =>
    shareDownload({
      path: `/prescriptions/${prescription.id}/pdf`,
      fileName: `Prescription ${prescription.issuedOn}.pdf`,
      mimeType: 'application/pdf',
      errorMessages: ERROR_MESSAGES,
    });

  return (
    <Button label="Share or print" icon="share-variant-outline" requiresConnection onPress={sharePdf} {...props} />
  );
}
