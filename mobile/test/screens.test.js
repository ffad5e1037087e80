// One file for Jest, which would otherwise load the whole app anew for each area.
import './screens/chat';
import './screens/compose';
import './screens/contacts';
import './screens/joins';
import './screens/mail';
import './screens/mailBody';
import './screens/today';
