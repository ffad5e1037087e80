import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { useChatBadge } from '../../api/chat/channelHooks';
import { AddMembersScreen } from '../../screens/chat/AddMembersScreen';
import { ChannelDetailsScreen } from '../../screens/chat/ChannelDetailsScreen';
import { ChatListScreen } from '../../screens/chat/ChatListScreen';
import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { NewChannelScreen } from '../../screens/chat/NewChannelScreen';
import { NewDirectScreen } from '../../screens/chat/NewDirectScreen';
import { ShareMailScreen } from '../../screens/chat/ShareMailScreen';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import { channelText, chatText, conversationText } from '../../strings/chat';
import { shareText } from '../../strings/joins';

export const chatArea = {
  tab: {
    name: 'Chat',
    path: 'sohbet',
    title: chatText.title,
    icon: MessageSquareMore,
    component: ChatListScreen,
    useBadge: useChatBadge,
    emptyDetail: chatText.pickOne,
  },
  screens: [
    {
      name: 'Conversation',
      path: 'konusma/:id',
      title: chatText.title,
      component: ConversationScreen,
    },
    {
      name: 'Thread',
      path: 'konusma/:channelId/yanitlar/:id',
      title: conversationText.thread,
      component: ThreadScreen,
    },
    {
      name: 'ChannelDetails',
      path: 'konusma/:id/ayrintilar',
      title: channelText.details,
      component: ChannelDetailsScreen,
    },
    {
      name: 'AddMembers',
      path: 'konusma/:id/uye-ekle',
      title: channelText.addMembers,
      component: AddMembersScreen,
    },
    {
      name: 'NewChannel',
      path: 'yeni-kanal',
      title: chatText.newChannel,
      component: NewChannelScreen,
    },
    {
      name: 'NewDirect',
      path: 'yeni-mesaj',
      title: chatText.newDirect,
      component: NewDirectScreen,
    },
    {
      name: 'ShareMail',
      path: 'sohbette-paylas/:id',
      title: shareText.title,
      component: ShareMailScreen,
    },
  ],
  targets: { conversation: 'Conversation', thread: 'Thread' },
};
