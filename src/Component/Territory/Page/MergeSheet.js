import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { mergeOutlet } from '../../../API/ListUpkeepAPI.js';
import FormSheet from '../../../Content/FormSheet';
import Touch from '../../../Control/Button/Touch';
import Icon from '../../../Control/Display/Icon';
import Notice from '../../../Control/Display/Notice';
import Pill from '../../../Control/Display/Pill';
import { Stack } from '../../../Control/Layout/Layout';
import { toast } from '../../../Control/Overlay/toast';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { makeStyles } from '../../../Themes/theme';
import Candidate from '../Items/Candidate';

const schema = z.object({ keptId: z.string() });

const likeliestKept = outlets =>
  sortBy(outlets, ['retired', one => !one.code, 'listedFrom', 'createdAt'])[0];

// Asks which of two `outlets` stays, and merges the other into it.
export default function MergeSheet({ outlets, onMerged, onClose }) {
  const styles = useStyles();
  const merge = useMutation(mergeOutlet, { awaitRefetch: true });
  const form = useSubmit({
    schema,
    defaultValues: { keptId: likeliestKept(outlets).id },
    async onValid({ keptId }) {
      const { id } = outlets.find(outlet => outlet.id !== keptId);
      const { name } = await merge(id, keptId);
      onClose();
      onMerged?.();
      toast(`Merged into ${name}`);
    },
  });
  const keptId = form.watch('keptId');

  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title="Which one stays?"
      saveLabel="Merge"
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label="The outlet to keep" gap="sm">
        {outlets.map(outlet => {
          const kept = outlet.id === keptId;
          return (
            <Touch
              key={outlet.id}
              role="radio"
              aria-checked={kept}
              disabled={outlet.retired}
              onPress={() => form.setValue('keptId', outlet.id)}
              style={[styles.choice, kept && styles.kept]}
            >
              <Icon
                name={kept ? 'radiobox-marked' : 'radiobox-blank'}
                size={22}
                tone="accent"
              />
              <Candidate outlet={outlet} />
              {kept && <Pill label="Stays" tone="success" />}
              {outlet.retired && <Pill label="Retired" />}
            </Touch>
          );
        })}
      </Stack>
      <Notice
        tone="warning"
        title="A merge cannot be undone"
        message="The one that stays takes the other’s history, plans and any details that it lacks. Finished months and pay do not change."
      />
    </FormSheet>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  kept: { borderColor: colors.accent },
}));
