import { Component } from 'react';
import { View } from 'react-native';

/** While `busy`, as iOS is under a picker or a share sheet, a modal that mounts never shows. */
export const presenter = { busy: false };

export default class Modal extends Component {
  refused = presenter.busy;

  componentDidMount() {
    if (!this.refused) this.props.onShow?.();
  }

  render() {
    return !this.refused && <View {...this.props} />;
  }
}
