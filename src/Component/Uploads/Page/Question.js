import { Fragment, useState } from 'react';
import Pager from '../../../Content/Pager';
import Card from '../../../Control/Display/Card';
import Pill from '../../../Control/Display/Pill';
import { Divider } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import Answer from './Answer';

const PAGE_SIZE = 8;
const EVERY_SUBJECT = '*';

export default function Question({ question, choices, choose }) {
  const { topic, title, help, options, forAll, items, count, open } = question;
  const format = useFormat();
  const [wanted, setPage] = useState(0);
  const page = Math.min(wanted, Math.ceil(items.length / PAGE_SIZE) - 1);
  const given = choices.answers[topic] ?? {};
  const answer = next =>
    choose({ answers: { ...choices.answers, [topic]: next } });

  return (
    <Card
      title={title}
      subtitle={help}
      action={
        open ? (
          <Pill tone="warning" label={`${format.number(open)} to answer`} />
        ) : (
          <Pill tone="success" icon="check" label="Answered" />
        )
      }
    >
      {forAll && count > 1 && (
        <Answer
          label={`All ${format.number(count)}`}
          detail={
            count > items.length && `The first ${items.length} are listed`
          }
          options={options}
          value={given[EVERY_SUBJECT]}
          onChange={value => answer({ [EVERY_SUBJECT]: value })}
        />
      )}
      {items.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE).map(item => (
        <Fragment key={item.subject}>
          <Divider />
          <Answer
            label={item.label ?? item.subject}
            detail={item.detail ?? format.count(item.rows, 'row')}
            options={[...options, ...(item.options ?? [])]}
            unit={question.unit}
            error={item.error}
            value={given[item.subject] ?? given[EVERY_SUBJECT] ?? item.answer}
            onChange={value => answer({ ...given, [item.subject]: value })}
          />
        </Fragment>
      ))}
      <Pager
        page={page}
        pageSize={PAGE_SIZE}
        count={items.length}
        onPage={setPage}
      />
    </Card>
  );
}
