import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useContactGroups } from '../../../api/contacts/hooks';
import { LongList } from '../../../components/LongList';
import { GroupLabel } from '../../../components/Section';
import { useDetail } from '../../../hooks/useDetail';
import { useLayout } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { contactsText } from '../../../strings/contacts';
import { groupedRows } from '../groupedRows';
import { useReach } from '../hooks/useReach';
import { ContactRow } from './ContactRow';

// Otherwise the list would follow its top row to wherever the next search puts it.
const NO_ANCHOR = { disabled: true };

// Half the usual, since every typed letter draws the rows beyond the edge again too.
const DRAW_DISTANCE = 120;

const keyOf = ({ groupId, contact }) => `${groupId} ${contact?.id}`;
const typeOf = ({ contact }) => (contact ? 'contact' : 'heading');

const Heading = ({ heading, count }) => (
  <View role="heading" aria-level={2} className="px-4 pt-3.5">
    <GroupLabel note={contactsText.count(count)}>{heading}</GroupLabel>
  </View>
);

/** Contacts by group. It goes back to its top whenever `view` changes. */
export const ContactList = memo(({ contacts, view }) => {
  const groups = useContactGroups();
  const rows = useMemo(() => groupedRows(contacts, groups), [contacts, groups]);
  const { opened, openDetail } = useDetail();
  const { wide, roomy, listEnd } = useLayout();
  const { reach, question } = useReach();
  const refreshControl = usePullToRefresh('contacts');
  const open = useCallback(({ id }) => openDetail('Person', { id }), [openDetail]);
  const openedId = opened?.params?.id;
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  const renderRow = ({ item }) =>
    item.contact ? (
      <ContactRow
        {...item}
        selected={item.contact.id === openedId}
        narrow={wide && !roomy}
        onOpen={open}
        onReach={reach}
      />
    ) : (
      <Heading {...item} />
    );

  return (
    <>
      <LongList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderRow}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: listEnd }}
      />
      {question}
    </>
  );
});
