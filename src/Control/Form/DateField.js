import ClockField from './ClockField';

export default function DateField(props) {
  return <ClockField mode="date" {...props} />;
}
