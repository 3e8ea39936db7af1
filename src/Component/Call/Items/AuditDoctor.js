import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useStore } from 'react-redux';
import IconButton from '../../../Control/Button/IconButton';
import { Row } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import { selectById, selectList } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes/theme';
import useOutletOptions from '../useOutletOptions';

const isDoctor = outlet => outlet.type === 'doctor';

// The outlet form opens over the call to add a missing doctor, who is selected on return.
export default function AuditDoctor({ name, chemist, savedName }) {
  const { field, fieldState } = useController({ name: `${name}.doctorId` });
  const options = useOutletOptions(isDoctor, chemist);
  const navigation = useNavigation();
  const store = useStore();
  const styles = useStyles();
  const knownBefore = useRef(null);
  const { onChange } = field;

  const addDoctor = () => {
    knownBefore.current = selectById('outlets')(store.getState());
    navigation.navigate('OutletForm', {
      type: 'doctor',
      areaId: chemist.routeAreaId,
    });
  };

  useFocusEffect(
    useCallback(() => {
      const known = knownBefore.current;
      knownBefore.current = null;
      const added =
        known &&
        selectList('outlets')(store.getState()).filter(
          outlet => isDoctor(outlet) && !known[outlet.id],
        );
      if (added?.length === 1) onChange(added[0].id);
    }, [onChange, store]),
  );

  return (
    <Row align="flex-start">
      <PickerField
        grow
        label="Doctor"
        placeholder={savedName}
        options={options}
        value={field.value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
      <IconButton
        tinted
        icon="account-plus-outline"
        label="Add a doctor who is not listed"
        onPress={addDoctor}
        style={styles.add}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({ add: { marginTop: space.xl } }));
