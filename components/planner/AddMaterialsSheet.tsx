import type { MaterialItem, RoomType } from '@renolark/contract';
import type { ReactElement } from 'react';
import { buildMaterialEdits } from '@/utils/planner/build-edits';
import { ProjectPickerSheet } from './ProjectPickerSheet';

interface AddMaterialsSheetProps {
  materials: MaterialItem[];
  roomType: RoomType;
  onAdded(): void;
  /** Also called after `onAdded`. */
  onClose(): void;
}

export function AddMaterialsSheet({
  materials,
  roomType,
  onAdded,
  onClose,
}: AddMaterialsSheetProps): ReactElement {
  function handleAdded(): void {
    onAdded();
    onClose();
  }
  return (
    <ProjectPickerSheet
      roomType={roomType}
      buildAdditions={(project) => buildMaterialEdits(project, materials)}
      targetTab="shopping"
      onAdded={handleAdded}
      onClose={onClose}
    />
  );
}
