import { useState } from 'react';
import { issueCodes } from '../../API/AdminAPI.js';
import Button from '../../Control/Button/Button';
import { confirm } from '../../Control/Overlay/questions';
import { toastFailure } from '../../Control/Overlay/toast';
import { useMutation } from '../../Hooks/useServer.js';
import CodeSheet from './CodeSheet';

export default function IssueCode({ user, disabled }) {
  const issue = useMutation(issueCodes);
  const [issued, setIssued] = useState(null);

  async function ask() {
    const isSure = await confirm({
      title: `Give ${user.name} a one-time code?`,
      message:
        'With it they choose a new password. Any earlier code stops working.',
      confirmLabel: 'Issue code',
    });
    if (isSure) await issue([user.id]).then(setIssued, toastFailure);
  }

  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="key-outline"
        title="One-time code"
        disabled={disabled}
        onPress={ask}
      />
      {issued && <CodeSheet issued={issued} onClose={() => setIssued(null)} />}
    </>
  );
}
