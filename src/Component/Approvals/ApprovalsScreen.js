import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import * as ApprovalAPI from '../../API/ApprovalAPI.js';
import Avatar from '../../Content/Avatar';
import Loadable from '../../Content/Loadable';
import Pager from '../../Content/Pager';
import TabbedScreen from '../../Content/TabbedScreen';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import { Divider, Grid, Row, Stack } from '../../Control/Layout/Layout';
import ListRow from '../../Control/List/ListRow';
import Text from '../../Control/Display/Text';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import { selectCompanyCalendar } from '../../Redux/planSelectors.js';
import { KINDS } from './kinds';
import Decided from './Page/Decided';
import RequestSheet from './Page/RequestSheet';

const PEOPLE_PER_PAGE = 20;
const TABS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'decided', label: 'Decided' },
];

function Person({ items, onOpen }) {
  const format = useFormat();
  const calendar = useSelector(selectCompanyCalendar);
  const [{ repName, managerName }] = items;
  return (
    <Card flush fill role="group" aria-label={repName}>
      <Row gap="md" style={styles.person}>
        <Avatar name={repName} />
        <Stack grow gap={2}>
          <Text heading variant="title">
            {repName}
          </Text>
          <Text variant="detail">
            {managerName ? `Reports to ${managerName}` : 'Has no manager'}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {items.map(item => {
        const { name, icon, period, size } = KINDS[item.kind];
        return (
          <ListRow
            plain
            key={item.id}
            icon={icon}
            title={name}
            detail={`${period(item, format)} · ${size(item, format, calendar)}`}
            pills={[
              item.beforeRestore?.approvedAt && {
                label: 'Approved before restore',
                tone: 'warning',
              },
              item.lastRejection && { label: 'Resubmitted', tone: 'info' },
            ]}
            onPress={() => onOpen(item)}
          />
        );
      })}
    </Card>
  );
}

function Queue({ items, onOpen }) {
  const [wanted, setPage] = useState(0);
  // Those with no manager come first, since only an admin can decide for them.
  const people = sortBy(
    groupBy(items, 'repId'),
    ([first]) => Boolean(first.managerName),
    '0.repName',
  );
  const page = Math.min(wanted, Math.ceil(people.length / PEOPLE_PER_PAGE) - 1);
  return (
    <>
      <Grid min={360}>
        {people
          .slice(page * PEOPLE_PER_PAGE, (page + 1) * PEOPLE_PER_PAGE)
          .map(ofRep => (
            <Person key={ofRep[0].repId} items={ofRep} onOpen={onOpen} />
          ))}
      </Grid>
      <Pager
        page={page}
        pageSize={PEOPLE_PER_PAGE}
        count={people.length}
        onPage={setPage}
      />
    </>
  );
}

export default function ApprovalsScreen({ navigation, route }) {
  const tab = route.params?.tab === 'decided' ? 'decided' : 'waiting';
  const query = useQuery(ApprovalAPI.listRequests, [tab]);
  const [open, setOpen] = useState(null);
  const count = tab === 'waiting' && query.data?.length;

  // The request may have been withdrawn or decided by someone else while it was open.
  function close() {
    setOpen(null);
    query.reload();
  }

  // The sheet is outside the tabs' pages, which start afresh when a tablet is turned.
  return (
    <>
      <TabbedScreen
        title="Approvals"
        subtitle={count ? `${count} waiting` : undefined}
        action={{ icon: 'refresh', label: 'Refresh', onPress: query.reload }}
        tabs={{
          label: 'Requests',
          options: TABS,
          value: tab,
          onChange: next => navigation.setParams({ tab: next }),
        }}
      >
        <Loadable {...query}>
          {items =>
            tab === 'decided' ? (
              <Decided items={items} onOpen={setOpen} />
            ) : items.length ? (
              <Queue items={items} onOpen={setOpen} />
            ) : (
              <Empty
                icon="check-all"
                tone="success"
                title="Nothing awaits your approval"
                message="Tour plans, changed days, leave and expense statements appear here when reps submit them."
              />
            )
          }
        </Loadable>
      </TabbedScreen>
      {open ? <RequestSheet item={open} onClose={close} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ person: { padding: 12 } });
