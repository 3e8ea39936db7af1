import { FlashList } from '@shopify/flash-list';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../Themes/theme';
import Clearance from '../Layout/Clearance';
import { ScrollBase } from '../Layout/Scroller';

const Gap = createContext(0);

function Separator() {
  return <View style={{ height: useContext(Gap) }} />;
}

export default function List({
  data,
  renderItem,
  keyOf = item => item.id,
  header,
  footer,
  empty,
  gap = 8,
  ...list
}) {
  const styles = useStyles();
  const clearance = useContext(Clearance);
  const Base = useContext(ScrollBase);
  return (
    <Gap value={gap}>
      <View style={styles.fill}>
        <FlashList
          data={data}
          renderItem={({ item, index }) => renderItem(item, index)}
          keyExtractor={(item, index) => String(keyOf(item, index))}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={
            header ? <View style={styles.header}>{header}</View> : null
          }
          ListFooterComponent={
            footer ? <View style={styles.footer}>{footer}</View> : null
          }
          ListEmptyComponent={empty}
          contentContainerStyle={{ paddingBottom: clearance }}
          renderScrollComponent={Base}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...list}
        />
      </View>
    </Gap>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
}));
