import Button from '../../../Control/Button/Button';
import { Row } from '../../../Control/Layout/Layout';
import { toastFailure } from '../../../Control/Overlay/toast';
import { dial } from '../../../Core/dial';
import IssueCode from '../../Codes/IssueCode';

export default function RepActions({ rep }) {
  if (!rep?.active || rep.role !== 'rep') return null;
  return (
    <Row dataSet={{ print: 'hide' }}>
      {rep.mobile ? (
        <Button
          grow
          variant="secondary"
          icon="phone-outline"
          title="Ring"
          label={`Ring ${rep.name}`}
          onPress={() => dial(rep.mobile).catch(toastFailure)}
        />
      ) : null}
      <IssueCode user={rep} />
    </Row>
  );
}
