import { useState } from 'react';
import { addMonths } from '../../../domain/dates/dates.js';
import { DEFAULT_NORMS, normsFor } from '../../../domain/outlets/outlets.js';
import { fetchNorms, removeNorms } from '../../API/TargetsAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Card from '../../Control/Display/Card';
import IconButton from '../../Control/Button/IconButton';
import { Grid, Row, Stack } from '../../Control/Layout/Layout';
import Pill from '../../Control/Display/Pill';
import { confirm } from '../../Control/Overlay/questions';
import Text from '../../Control/Display/Text';
import { toastFailure } from '../../Control/Overlay/toast';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { choicesOf } from './choices';
import NormsSheet, { CLASSES } from './Page/NormsSheet';

const FIGURES = [...CLASSES, { key: 'callsPerDay', label: 'Calls a day' }];

function NormsCard({ norms, inForce, onEdit, onRemove }) {
  const month = useFormat().month(norms.fromMonth);
  return (
    <Card
      title={norms.fromMonth ? `From ${month}` : 'Standard norms'}
      subtitle={norms.fromMonth ? undefined : 'Until the first that you set'}
      action={
        <Row gap={0}>
          {inForce && <Pill tone="success" label="In force" />}
          {norms.fromMonth ? (
            <>
              <IconButton
                icon="pencil-outline"
                label={`Edit norms from ${month}`}
                onPress={onEdit}
              />
              <IconButton
                icon="delete-outline"
                label={`Remove norms from ${month}`}
                onPress={onRemove}
              />
            </>
          ) : null}
        </Row>
      }
    >
      <Grid min={84}>
        {FIGURES.map(({ key, label }) => (
          <Stack key={key} gap={0}>
            <Text variant="figure">{norms[key]}</Text>
            <Text variant="detail">{label}</Text>
          </Stack>
        ))}
      </Grid>
    </Card>
  );
}

export default function NormsScreen() {
  const sendRemoval = useMutation(removeNorms);
  const format = useFormat();
  const directory = useDirectory();
  const query = useQuery(fetchNorms);
  const [editing, setEditing] = useState(null);
  const choices = directory.data && choicesOf(directory.data);
  const list = choices && query.data;

  function add() {
    const fromMonth = addMonths(choices.thisMonth, 1);
    setEditing({
      isNew: true,
      norms: { ...normsFor(list, fromMonth), fromMonth },
    });
  }

  async function remove({ fromMonth }) {
    const question = {
      title: `Remove the norms from ${format.month(fromMonth)}?`,
      message: 'The norms before them will apply instead, in reports too.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await sendRemoval(fromMonth).catch(toastFailure);
  }

  return (
    <Screen
      title="Activity norms"
      width="form"
      floating={list && { label: 'Set norms', icon: 'plus', onPress: add }}
    >
      <Text tone="muted">
        The visits that each class of doctor is due in a month, and the calls
        expected of a rep in a day. They hold from their first month until the
        next ones start.
      </Text>
      <Loadable {...(choices ? query : directory)}>
        {() =>
          [...list, DEFAULT_NORMS].map(norms => (
            <NormsCard
              key={norms.fromMonth ?? 'standard'}
              norms={norms}
              inForce={norms === normsFor(list, choices.thisMonth)}
              onEdit={() => setEditing({ norms })}
              onRemove={() => remove(norms)}
            />
          ))
        }
      </Loadable>
      {editing && (
        <NormsSheet
          {...editing}
          choices={choices}
          taken={list?.map(norms => norms.fromMonth) ?? []}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
