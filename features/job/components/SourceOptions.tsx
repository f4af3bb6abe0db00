import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { LoadingState } from '@/components/EmptyState';
import { MenuRow } from '@/components/MenuRow';

import { useInputSources } from '../hooks/useInputSources';
import { useJob } from '../hooks/useJob';

interface Props {
  camera: boolean;
  /** A toolbar under the list, in place of the rows that fill an empty picker. */
  compact?: boolean;
  onOwnFiles(): void;
}

export function SourceOptions({ camera, compact, onOwnFiles }: Props): ReactNode {
  const { tool } = useJob();
  const pick = useInputSources();
  const sources = [
    tool.accepts.includes('image') && {
      label: 'Gallery',
      hint: 'Photos and screenshots',
      icon: Images,
      onPress: pick.gallery,
    },
    camera && { label: 'Camera', hint: 'Take a photo now', icon: Camera, onPress: pick.camera },
    { label: 'Device files', hint: 'Downloads and other folders', icon: FolderOpen, onPress: pick.files },
    { label: 'Pocketfold files', hint: 'What you made in this app', icon: Layers, onPress: onOwnFiles },
  ].filter((source) => source !== false);

  if (pick.picking) return <LoadingState label="Getting your files" />;
  return compact ? (
    <ActionBar actions={sources} />
  ) : (
    sources.map((source) => <MenuRow key={source.label} {...source} />)
  );
}
