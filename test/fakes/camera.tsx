import { Component } from 'react';

/** What the fake camera answers, and what it was asked. */
export const lens = {
  granted: true,
  requests: [],
  unreleased: 0,
  frame: { width: 480, height: 640 },
  photo: jest.fn(),
};

const check = async () => {};
export const useCameraPermissions = () => [{ granted: lens.granted }, check, check];

/** As on iOS, it refuses a request while another is under way. */
export class CameraView extends Component {
  busy = false;

  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync({ pictureRef }) {
    if (this.busy) throw new Error('Camera is not ready yet');
    this.busy = true;
    lens.requests.push(
      `${pictureRef ? 'look' : 'shot'} at ${this.props.pictureSize}${this.props.enableTorch ? ', lit' : ''}`,
    );
    await new Promise((resolve) => setTimeout(resolve, 200));
    this.busy = false;
    if (!pictureRef) return lens.photo();
    lens.unreleased++;
    return { ...lens.frame, release: () => lens.unreleased-- };
  }

  render() {
    return null;
  }
}

export const ImageManipulator = {
  manipulate: () => ({
    release() {},
    renderAsync: async () => ({ release() {}, saveAsync: async () => ({ uri: 'cache://frame', base64: 'AA==' }) }),
  }),
};
