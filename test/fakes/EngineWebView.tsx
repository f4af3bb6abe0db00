import { File } from 'expo-file-system';
import { Component } from 'react';
import { View } from 'react-native';

import { AS_JSON, connect } from '@/utils/rpc';

import { PDF_FACTS } from './services';

/** A WebView whose page speaks the real protocol, and merges by joining its inputs' bytes after a header. */
export class WebView extends Component {
  postMessage;

  app = connect(
    {
      run: (callId, task, request) => this.tasks[task](request, callId),
      warm: async () => this.read(await this.app.locateAsset('noto-sans.ttf')),
      cancel() {},
      release() {},
    },
    {
      ...AS_JSON,
      post: (data) => void this.props.onMessage({ nativeEvent: { data } }),
      on: (receive) => void (this.postMessage = (message) => void receive(message)),
    },
  );

  tasks = {
    inspectPdf: async ({ path }) => this.read(await this.app.locateFile(path)) && PDF_FACTS,
    previewPdfPage: () => ({ uri: 'data:image/jpeg;base64,AA==', width: 1, height: 1 }),
    mergePdfs: async ({ sources, output }, callId) => {
      await this.app.append(callId, output, [{ base64: btoa('%PDF-merged') }], false);
      await this.app.append(
        callId,
        output,
        sources.map(({ path }) => ({ path, start: 8, end: 14 })),
        true,
      );
      return { path: output, pageCount: 10 };
    },
  };

  read(uri) {
    const { originWhitelist, allowFileAccess, allowFileAccessFromFileURLs, allowingReadAccessToURL } = this.props;
    const readsFiles = originWhitelist?.includes('file://*') && allowFileAccess && allowFileAccessFromFileURLs;
    if (!readsFiles || !uri.startsWith(allowingReadAccessToURL)) throw new Error(`A WebView may not read ${uri}`);
    return new File(uri).textSync();
  }

  componentDidMount() {
    this.read(this.props.source.uri);
    setTimeout(this.props.onLoad);
  }

  render() {
    return <View {...this.props} />;
  }
}
