import UsersRound from 'lucide-react-native/icons/users-round';
import { ContactEditorScreen } from '../../screens/contacts/ContactEditorScreen';
import { ContactImportScreen } from '../../screens/contacts/ContactImportScreen';
import { ContactsScreen } from '../../screens/contacts/ContactsScreen';
import { PersonScreen } from '../../screens/contacts/PersonScreen';
import { contactsText, editorText, importText, personText } from '../../strings/contacts';

export const contactsArea = {
  tab: {
    name: 'Contacts',
    path: 'kisiler',
    title: contactsText.title,
    icon: UsersRound,
    component: ContactsScreen,
    emptyDetail: contactsText.pickOne,
  },
  screens: [
    { name: 'Person', path: 'kisi', title: personText.title, component: PersonScreen },
    {
      name: 'ContactEditor',
      path: 'kisi-duzenle',
      title: editorText.title,
      component: ContactEditorScreen,
    },
    {
      name: 'ContactImport',
      path: 'kisi-aktar',
      title: importText.title,
      component: ContactImportScreen,
    },
  ],
};
