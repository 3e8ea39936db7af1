import ClockField from './ClockField';

export default function TimeField(props) {
  return <ClockField mode="time" {...props} />;
}
