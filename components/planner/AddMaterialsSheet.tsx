import type { MaterialItem, RoomType } from '@renolark/contract';

export function AddMaterialsSheet(_props: {
  materials: MaterialItem[];
  roomType: RoomType;
  onAdded(): void;
  onClose(): void;
}): null {
  return null;
}
