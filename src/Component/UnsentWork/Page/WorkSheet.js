import { useState } from 'react';
import { useSelector } from 'react-redux';
import { dateIn } from '../../../../domain/dates/dates.js';
import { LIMITS } from '../../../../domain/values/limits.js';
import * as UnsentWorkAPI from '../../../API/UnsentWorkAPI.js';
import Loadable from '../../../Content/Loadable';
import Button from '../../../Control/Button/Button';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import { prompt } from '../../../Control/Overlay/questions';
import Sheet from '../../../Control/Overlay/Sheet';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { toast } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../../Hooks/useServer.js';
import { selectSettings } from '../../../Redux/selectors.js';
import WorkView from './WorkView';

const ACCEPT_LABELS = {
  waiting: 'Accept',
  discarded: 'Accept after all',
  accepted: 'Try the refused ones again',
};

export default function WorkSheet({ item, onClose }) {
  const sendDecision = useMutation(UnsentWorkAPI.decide);
  const format = useFormat();
  const { timeZone } = useSelector(selectSettings);
  const leftOn = item.leftAt && dateIn(item.leftAt, timeZone);
  const [until, setUntil] = useState(undefined);
  const query = useQuery(UnsentWorkAPI.fetchOne, [item.id, until]);
  const [failure, setFailure] = useState(null);
  const { run, busy } = useAction(error => setFailure(error.message));
  const work = query.data ?? query.previous;
  const disabled = busy || query.loading || !query.data;
  const canCut =
    work?.state !== 'accepted' &&
    work?.records.some(({ data }) => data?.date > leftOn);

  async function decide(decision, comment) {
    setFailure(null);
    await run(async () => {
      const { refused } = await sendDecision(item.id, {
        decision,
        comment,
        until,
      });
      if (refused && work.state === 'accepted')
        throw new Error(`Still refused: ${format.count(refused, 'record')}`);
      onClose();
      toast(`Work of ${item.repName} ${decision}`);
    });
  }

  async function discard() {
    const comment = await prompt({
      title: 'Discard this work?',
      message: 'It will not count or be paid. You can still accept it later.',
      maxLength: LIMITS.noteLength,
      confirmLabel: 'Discard',
      danger: true,
    });
    if (comment !== null) await decide('discarded', comment);
  }

  return (
    <Sheet
      visible
      width={640}
      title={`Unsent work of ${item.repName}`}
      subtitle={`Arrived: ${format.instant(item.receivedAt)}`}
      onClose={onClose}
      footer={
        work?.canAccept && (
          <Stack grow>
            {failure ? <Notice tone="danger" message={failure} /> : null}
            {canCut && (
              <SwitchRow
                label={`Leave out the days after ${format.shortDate(leftOn)}`}
                value={Boolean(until)}
                onChange={on => setUntil(on ? leftOn : undefined)}
              />
            )}
            <Row>
              {work.state === 'waiting' && (
                <Button
                  grow
                  variant="secondary"
                  tone="danger"
                  title="Discard"
                  disabled={disabled}
                  onPress={discard}
                />
              )}
              <Button
                grow
                title={ACCEPT_LABELS[work.state]}
                disabled={disabled}
                onPress={() => decide('accepted')}
              />
            </Row>
          </Stack>
        )
      }
    >
      <Loadable {...query} data={work}>
        {data => <WorkView work={data} />}
      </Loadable>
    </Sheet>
  );
}
