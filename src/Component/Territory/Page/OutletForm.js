import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import { useEffect, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  adminOutlet,
  spellingInUse,
} from '../../../../domain/outlets/outletEdits.js';
import {
  OUTLET_TYPE_LABELS,
  VISIT_CLASSES,
} from '../../../../domain/outlets/outlets.js';
import outlets from '../../../../domain/records/outlets.js';
import Screen from '../../../Content/Screen';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import FormField from '../../../Control/Form/FormField';
import Notice from '../../../Control/Display/Notice';
import PickerField from '../../../Control/Form/PickerField';
import Select from '../../../Control/Form/Select';
import { toast } from '../../../Control/Overlay/toast';
import { useServices } from '../../../Hooks/useServices.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import useGoBack from '../../../Content/useGoBack';
import useLeaveGuard from '../../../Content/useLeaveGuard';
import { optionsOf } from '../words';
import DuplicatesSheet from './DuplicatesSheet';
import MoreFields from './MoreFields';
import SuggestingField from './SuggestingField';

const TYPES = optionsOf(OUTLET_TYPE_LABELS);
const CLASSES = VISIT_CLASSES.map(value => ({ value, label: value }));
const IDENTIFYING = ['type', 'name', 'routeAreaId', 'phone'];

function startingValues(outlet, params, areas) {
  const given = outlet ?? {
    type: params.type,
    name: params.name,
    routeAreaId: params.areaId,
  };
  const onlyArea = !outlet && areas.length === 1 ? areas[0].value : '';
  return {
    ...omit(outlets.formValues(given), 'retiredReason'),
    type: given.type in OUTLET_TYPE_LABELS ? given.type : 'doctor',
    name: given.name ?? '',
    routeAreaId: areas.some(area => area.value === given.routeAreaId)
      ? given.routeAreaId
      : onlyArea,
    code: given.code ?? '',
    visitsPerMonth: String(given.visitsPerMonth ?? ''),
    otherTerritoryIds: given.otherTerritoryIds ?? null,
  };
}

// Adds an outlet, or edits `outlet`. `actions` are {add(id, fields), change(id, fields), findDuplicates(outlet)}.
// `choices` are the {outlets, products, territories} that it may refer to.
export default function OutletForm({
  params,
  outlet,
  areas,
  specialities,
  choices,
  actions,
  onTerritory,
  asAdmin,
  typeIsFixed,
}) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { device } = useServices();
  const [id] = useState(() => outlet?.id ?? device.newId());
  // Fixed at opening: a sync that corrects another field meanwhile must not look like the user's edit.
  const [start] = useState(() => startingValues(outlet, params, areas));
  const [question, setQuestion] = useState(null);

  function leaveFor(outletId, route) {
    release();
    if (params.callDate)
      navigation.replace('Call', { outletId, date: params.callDate });
    else if (route) navigation.replace(route, { outletId });
    else goBack();
  }

  // Resolves to the outlet's own id to save it, another's to use that one, or null to keep editing.
  async function settleDuplicates(values) {
    const found = await actions.findDuplicates({ ...values, id });
    if (!found.length) return id;
    const answer = await new Promise(resolve =>
      setQuestion({ found, resolve }),
    );
    setQuestion(null);
    return answer;
  }

  async function save(parsed, { getValues }) {
    const values = {
      ...parsed,
      speciality: spellingInUse(parsed.speciality, specialities),
    };
    const typed = getValues();
    const fields = outlet
      ? pickBy(values, (_, name) => !isEqual(typed[name], start[name]))
      : values;
    const chosen = IDENTIFYING.some(name => name in fields)
      ? await settleDuplicates(values)
      : id;
    if (!chosen) return;
    if (chosen !== id) return leaveFor(chosen, 'Outlet');

    if (Object.keys(fields).length > 0) {
      await (outlet ? actions.change : actions.add)(id, fields);
      toast(`Saved ${values.name}`);
    }
    leaveFor(id);
  }

  const form = useSubmit({
    schema: adminOutlet,
    defaultValues: start,
    onValid: save,
  });
  const release = useLeaveGuard(form.dirty);
  const { control, failure } = form;
  const scroller = useRef(null);
  useEffect(() => {
    if (failure) scroller.current?.scrollTo({ y: 0 });
  }, [failure]);

  function chooseArea(areaId) {
    const territoryOf = given =>
      areas.find(area => area.value === given)?.territoryId;
    const others = form.getValues('otherAreaIds');
    if (others?.some(other => territoryOf(other) !== territoryOf(areaId)))
      form.setValue('otherAreaIds', null);
    onTerritory?.(territoryOf(areaId));
  }

  const type = form.watch('type');
  const noun = OUTLET_TYPE_LABELS[type].toLowerCase();

  return (
    <Screen
      title={`${outlet ? 'Edit' : 'Add'} ${noun}`}
      width="form"
      scrollRef={scroller}
      footer={
        <Button
          grow
          title={params.callDate ? 'Save and start call' : 'Save'}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {outlet?.syncState === 'error' && (
        <Notice
          tone="danger"
          title="The server refused this outlet"
          message={outlet.syncMessage}
        />
      )}
      {failure ? (
        <Notice tone="danger" title="Not saved" message={failure} />
      ) : null}
      <Card>
        {!typeIsFixed && (
          <FormField
            control={control}
            name="type"
            as={ChipGroup}
            label="Type"
            options={TYPES}
          />
        )}
        <FormField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="routeAreaId"
          as={asAdmin ? PickerField : Select}
          label="Area"
          placeholder="Choose an area"
          options={areas}
          onChange={chooseArea}
          hint={
            areas.length
              ? undefined
              : 'There are no areas yet. An admin sets them up under Territories.'
          }
        />
        {type === 'doctor' && (
          <>
            <FormField
              control={control}
              name="speciality"
              as={SuggestingField}
              label="Speciality"
              inUse={specialities}
            />
            <FormField
              control={control}
              name="visitClass"
              as={ChipGroup}
              clearable
              label="Visit class"
              options={CLASSES}
              hint={
                outlet && !asAdmin
                  ? 'A change of class counts from next month.'
                  : 'Class A is visited most often.'
              }
            />
          </>
        )}
        <FormField
          control={control}
          name="phone"
          label="Phone"
          keypad="phone"
        />
        {asAdmin && (
          <FormField
            control={control}
            name="code"
            label="Code"
            hint="Tells outlets of the same name apart in uploads."
          />
        )}
        <FormField control={control} name="notes" label="Notes" multiline />
      </Card>
      <FormProvider {...form}>
        <MoreFields
          {...choices}
          areas={areas}
          countsLater={outlet && !asAdmin}
        />
      </FormProvider>
      {question && (
        <DuplicatesSheet
          found={question.found}
          onChoose={question.resolve}
          onSave={() => question.resolve(id)}
        />
      )}
    </Screen>
  );
}
