import { StyleSheet } from 'react-native';
import Button from '../../../Control/Button/Button';
import MonthStepper from '../../../Control/Calendar/MonthStepper';
import PickerField from '../../../Control/Form/PickerField';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { canPrint, print } from '../../../Core/print';
import { useDirectory } from '../../../Hooks/useDirectory.js';
import { useWide } from '../../../Themes/theme';
import { useOwnTeam } from '../../Reports/teams';
import { joined } from '../../Territory/words';

const valueOf = ({ repId = '', teamId = '' }) =>
  repId ? `rep ${repId}` : `team ${teamId}`;
const option = (filters, label, user) => ({
  value: valueOf(filters),
  filters: { repId: undefined, teamId: undefined, ...filters },
  label,
  detail: user && joined([user.email, !user.active && 'Inactive']),
});

function subjectsFor(ownTeam, users) {
  const managers = users.filter(
    ({ id, wasManager }) => wasManager && id !== ownTeam,
  );
  return [
    option({ teamId: ownTeam }, ownTeam ? 'My team' : 'The whole company'),
    ...managers.map(user =>
      option({ teamId: user.id }, `${user.name}’s team`, user),
    ),
    ...users
      .filter(user => user.wasRep)
      .map(user => option({ repId: user.id }, user.name, user)),
  ];
}

// Whose review, and of which month.
export default function Choices({ params, lastMonth, printable, onChange }) {
  const wide = useWide();
  const subjects = subjectsFor(useOwnTeam(), useDirectory().data?.users ?? []);
  const Frame = wide ? Row : Stack;
  return (
    <Frame gap="sm" dataSet={{ print: 'hide' }}>
      <PickerField
        hideLabel
        label="Review of"
        placeholder="Choose a rep or team"
        style={wide && styles.subject}
        options={subjects}
        value={valueOf(params)}
        onChange={value =>
          onChange(subjects.find(subject => subject.value === value).filters)
        }
      />
      <MonthStepper
        value={params.month}
        max={lastMonth}
        onChange={month => onChange({ month })}
      />
      {canPrint && wide && (
        <Row grow justify="flex-end">
          <Button
            variant="secondary"
            icon="printer-outline"
            title="Print"
            disabled={!printable}
            // Outside React's own work, so that the page can still be redrawn for paper.
            onPress={() => setTimeout(print)}
          />
        </Row>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ subject: { width: 300 } });
