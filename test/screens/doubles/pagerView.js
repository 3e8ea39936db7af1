import { Children, Component } from 'react';
import { View } from 'react-native';

// It shows one page, and tells of a change whether a finger or a command made it.
// A test swipes with `fireEvent(pager, 'swipe', 1)`, or -1 to go back.
export default class PagerView extends Component {
  state = { position: this.props.initialPage };

  setPageWithoutAnimation(position) {
    this.setState({ position });
    this.props.onPageSelected({ nativeEvent: { position } });
  }

  render() {
    const { position } = this.state;
    const pages = Children.toArray(this.props.children);
    const swipe = by => {
      if (this.props.scrollEnabled && pages[position + by])
        this.setPageWithoutAnimation(position + by);
    };
    return (
      <View testID="pager" onSwipe={swipe}>
        {pages[position]}
      </View>
    );
  }
}
