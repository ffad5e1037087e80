import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSenderRules } from '../../api/mail/senderRules';
import { IconButton } from '../../components/Button';
import { CardList, CardRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { FormScroll, Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { senderRuleText } from '../../strings/mail';
import { SenderRuleSheet } from './components/SenderRuleSheet';

const NEW_RULE = { email: '', rule: 'blocked' };

export function SenderRulesScreen() {
  const query = useSenderRules();
  const [edited, setEdited] = useState(null);

  const header = (
    <Header title={senderRuleText.title}>
      <IconButton
        kind="primary"
        icon={Plus}
        label={senderRuleText.add}
        onPress={() => setEdited(NEW_RULE)}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <FormScroll>
        <Loaded query={query} skeleton={<RowsSkeleton rows={3} lines={2} />}>
          {(rules) =>
            rules.length === 0 ? (
              <EmptyState
                icon={ListFilter}
                title={senderRuleText.none}
                hint={senderRuleText.hint}
              />
            ) : (
              <CardList>
                {rules.map(({ email, rule }) => (
                  <CardRow
                    key={email}
                    {...(rule === 'blocked'
                      ? { icon: Ban, hue: 'danger' }
                      : { icon: ListFilter, hue: 'accent' })}
                    title={email}
                    hint={senderRuleText.rules[rule]}
                    label={`${email}, ${senderRuleText.rules[rule]}`}
                    end={<Icon as={ChevronRight} tone="textMuted" />}
                    onPress={() => setEdited({ email, rule })}
                  />
                ))}
              </CardList>
            )
          }
        </Loaded>
      </FormScroll>
      {edited && <SenderRuleSheet edited={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
