import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { commonText } from '../strings/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps a fault in one screen from blanking the whole app. It is reported to nobody. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const retry = (
      <Button
        small
        kind="secondary"
        title={commonText.retry}
        onPress={() => this.setState({ crashed: false })}
      />
    );
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={commonText.loadFailed}
          hint={commonText.wentWrong}
          action={retry}
        />
      </Screen>
    );
  }
}
