import { Box } from '../Control/Layout/bare';
import Button from '../Control/Button/Button';
import { Row, Stack } from '../Control/Layout/Layout';
import Text from '../Control/Display/Text';
import { makeStyles } from '../Themes/theme';

export default function Section({ title, detail, action, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row style={styles.band}>
        <Box style={styles.stripe} />
        <Text heading variant="strong" tone="brand" grow style={styles.title}>
          {title}
        </Text>
        {detail != null && (
          <Text variant="label" tone="brand" style={styles.detail}>
            {detail}
          </Text>
        )}
        {action ? (
          <Button
            variant="text"
            title={action.label}
            icon={action.icon}
            onPress={action.onPress}
          />
        ) : null}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  band: {
    paddingRight: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.disc,
  },
  stripe: {
    alignSelf: 'stretch',
    width: 4,
    marginVertical: space.sm,
    marginLeft: space.sm,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  title: { paddingVertical: space.sm },
  detail: { flexShrink: 1, paddingRight: space.sm },
}));
