import { useSelector } from 'react-redux';
import { DEACTIVATED } from '../../../../domain/accounts/accountMessages.js';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';

const KEPT = 'Any unsent work is kept on this device.';
const REASONS = {
  deactivated: [DEACTIVATED, 'If that is a mistake, ask your admin.'],
  roleChanged: ['Your role has changed', 'Sign in again to carry on.'],
  passwordChanged: [
    'Your password has changed',
    `Sign in with the new one. ${KEPT}`,
  ],
  refused: [
    'Your e-mail and password are no longer accepted',
    `Ask your admin for new ones. ${KEPT}`,
  ],
};

// Why the last user was signed out, and what became of their unsent work.
export default function Revoked() {
  const { revoked, unsent } = useSelector(state => state.session);
  const { count } = useFormat();
  if (!revoked) return null;
  const [title, advice] = REASONS[revoked] ?? REASONS.refused;
  const work = unsent && `Your unsent work (${count(unsent.count, 'record')})`;
  const fate = unsent?.handedOver
    ? `${work} has gone to the office, where an admin will look at it.`
    : `${work} is kept on this device, and goes to the office once there is a connection.`;
  return (
    <Notice
      tone="warning"
      title={title}
      message={unsent ? `${advice} ${fate}` : advice}
    />
  );
}
