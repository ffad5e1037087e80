import { zodResolver } from '@hookform/resolvers/zod';
import { chatLimits } from '@turna/common/limits';
import { channelDetails } from '@turna/common/schemas/chat';
import Hash from 'lucide-react-native/icons/hash';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '../../../components/Field';
import { channelText } from '../../../strings/chat';

export const useChannelForm = (channel) =>
  useForm({
    resolver: zodResolver(channelDetails),
    defaultValues: { name: channel?.name ?? '', description: channel?.description ?? '' },
  });

export function ChannelFields({ control }) {
  const name = useWatch({ control, name: 'name' });
  return (
    <View className="mb-4 gap-4">
      <FormField
        control={control}
        name="name"
        label={channelText.name}
        note={`${name.length} / ${chatLimits.longestName}`}
        icon={Hash}
        autoCapitalize="none"
        autoFocus
      />
      <FormField
        control={control}
        name="description"
        label={channelText.description}
        note={channelText.optional}
        multiline
      />
    </View>
  );
}
