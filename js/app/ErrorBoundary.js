import {Component} from 'react';
import {i18n} from '../i18n';
import {reportError} from '../platform/CrashReports';
import {FailurePage} from './FailurePage';

/** After a crash, the way back mounts its children afresh, which starts at Home. */
export class ErrorBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <FailurePage
        title={i18n.t('app.crashTitle')}
        text={i18n.t('app.crash')}
        actionLabel={i18n.t('app.backHome')}
        onAction={() => this.setState({crashed: false})}
        testID="crash"
      />
    );
  }
}
