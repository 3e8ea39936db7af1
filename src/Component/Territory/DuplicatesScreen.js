import { useState } from 'react';
import { fetchLikelyPairs, markDistinct } from '../../API/ListUpkeepAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Touch from '../../Control/Button/Touch';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import Pill from '../../Control/Display/Pill';
import Text from '../../Control/Display/Text';
import PickerField from '../../Control/Form/PickerField';
import { Grid, Row } from '../../Control/Layout/Layout';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import Candidate from './Items/Candidate';
import MergeSheet from './Page/MergeSheet';
import { ALL } from './useView';

const REASONS = {
  sameRegistration: 'Same registration',
  sameName: 'Same name',
  samePhone: 'Same phone',
  similarName: 'Similar name',
};

function Pair({ reason, outlets, onOpen, onMerge }) {
  const distinguish = useMutation(markDistinct);
  const names = outlets.map(outlet => outlet.name).join(' and ');
  const keepBoth = () =>
    distinguish(outlets[0].id, outlets[1].id).then(
      () => toast('Both are kept'),
      toastFailure,
    );
  return (
    <Card>
      <Grid>
        {outlets.map(outlet => (
          <Touch key={outlet.id} onPress={() => onOpen(outlet.id)}>
            <Candidate outlet={outlet} />
          </Touch>
        ))}
      </Grid>
      <Row wrap justify="space-between">
        <Pill label={REASONS[reason]} tone="warning" />
        <Row>
          <Button
            variant="text"
            title="Keep both"
            label={`Keep both ${names}`}
            onPress={keepBoth}
          />
          <Button
            variant="secondary"
            title="Merge"
            label={`Merge ${names}`}
            onPress={onMerge}
          />
        </Row>
      </Row>
    </Card>
  );
}

export default function DuplicatesScreen({ navigation, route }) {
  const { territoryId } = route.params ?? {};
  const format = useFormat();
  const { territories = [] } = useDirectory().data ?? {};
  const found = useQuery(fetchLikelyPairs, [territoryId]);
  const [merging, setMerging] = useState(null);

  return (
    <Screen title="Duplicates" width="form">
      {territories.length > 1 && (
        <PickerField
          hideLabel
          label="Territory"
          options={[
            { value: ALL, label: 'All territories' },
            ...territories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={territoryId ?? ALL}
          onChange={id =>
            navigation.setParams({ territoryId: id === ALL ? undefined : id })
          }
        />
      )}
      <Loadable {...found}>
        {({ pairs, more }) =>
          pairs.length === 0 ? (
            <Empty
              icon="check-circle-outline"
              title="No likely duplicates"
              message="To merge any two outlets, tick them under Outlets."
              action={{
                label: 'Open Outlets',
                onPress: () => navigation.navigate('Territory'),
              }}
            />
          ) : (
            <>
              <Text variant="detail" aria-live="polite">
                {more
                  ? `The first ${pairs.length} pairs. More follow as you settle these.`
                  : `${format.count(pairs.length, 'pair')} to check`}
              </Text>
              {pairs.map(pair => (
                <Pair
                  key={pair.outlets.map(outlet => outlet.id).join()}
                  {...pair}
                  onOpen={outletId =>
                    navigation.navigate('Outlet', { outletId })
                  }
                  onMerge={() => setMerging(pair.outlets)}
                />
              ))}
            </>
          )
        }
      </Loadable>
      {merging && (
        <MergeSheet outlets={merging} onClose={() => setMerging(null)} />
      )}
    </Screen>
  );
}
