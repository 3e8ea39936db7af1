import { useSelector } from 'react-redux';
import Facts from '../../Content/Facts';
import Button from '../../Control/Button/Button';
import Text from '../../Control/Display/Text';
import Sheet from '../../Control/Overlay/Sheet';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { shareText } from '../../Core/share';
import { useFormat } from '../../Hooks/useFormat.js';
import { HOW_TO_USE } from './words';

// One user's code, just after it was issued.
export default function CodeSheet({ issued: { codes, expiresAt }, onClose }) {
  const [{ name, email, code }] = codes;
  const server = useSelector(state => state.session.server);
  const format = useFormat();
  const rows = [
    { label: 'Server address', value: server },
    { label: 'E-mail', value: email },
    { label: 'Works until', value: format.instant(expiresAt) },
  ];

  async function share() {
    const lines = rows.map(({ label, value }) => `${label}: ${value}`);
    const text = [`Your Pharma CRM code: ${code}`, ...lines, HOW_TO_USE];
    if ((await shareText(text.join('\n'))) === 'copied')
      toast('Code copied. Paste it in a message.');
  }

  return (
    <Sheet
      title={`One-time code for ${name}`}
      subtitle="It is shown only now"
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            icon="share-variant-outline"
            title="Share"
            onPress={() => share().catch(toastFailure)}
          />
          <Button grow title="Done" onPress={onClose} />
        </>
      }
    >
      <Text selectable variant="figure" align="center">
        {code}
      </Text>
      <Facts rows={rows} />
      <Text variant="detail">{HOW_TO_USE}</Text>
    </Sheet>
  );
}
