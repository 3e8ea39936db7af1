import { Component, useEffect, useState } from 'react';
import Screen from '../Content/Screen';
import Empty from '../Control/Display/Empty';
import Spinner from '../Control/Display/Spinner';

const loaded = new Map();

export async function loadScreen(route) {
  if (!loaded.has(route)) {
    loaded.set(route, (await route.load()).default);
  }
}

// React.lazy would suspend once even for a preloaded screen, and never retry a failed load.
function Loader({ definition, ...props }) {
  const [outcome, setOutcome] = useState(null);
  const Loaded = loaded.get(definition);
  useEffect(() => {
    if (!Loaded) {
      loadScreen(definition).then(
        () => setOutcome({}),
        error => setOutcome({ error }),
      );
    }
  }, [definition, Loaded]);
  if (outcome?.error) {
    throw outcome.error;
  }
  return Loaded ? (
    <Loaded {...props} />
  ) : (
    <Screen
      title={definition.title}
      header={!definition.roles.includes('guest')}
    >
      <Spinner />
    </Screen>
  );
}

export default class LazyScreen extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return <Loader {...this.props} />;
    }
    return (
      <Screen title={this.props.definition.title}>
        <Empty
          tone="danger"
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message={`What you saved is safe. ${error.message}`}
          action={{
            label: 'Try again',
            onPress: () => this.setState({ error: null }),
          }}
        />
      </Screen>
    );
  }
}
