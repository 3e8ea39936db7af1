import Pdf from 'react-native-pdf';
import { makeStyles } from '../../Themes/theme';

// Fills its parent with a stored PDF, page under page.
export default function PdfView({ uri, label, onLoad, onError }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={onLoad}
      onError={onError}
      style={useStyles().pdf}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.stage },
}));
