import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({
  isFeatured,
  className = '',
  ...props
}: ViewProps & { isFeatured?: boolean }): ReactElement {
  const surfaceClasses = isFeatured ? 'border-brass-hairline bg-brass-wash' : 'border-groove bg-panel';
  return <View className={`rounded-card border p-4 ${surfaceClasses} ${className}`} {...props} />;
}

/** A card of rows with a hairline between them. Each row supplies its own padding. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-card border border-groove bg-panel">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-groove' : ''}>{row}</View>
      ))}
    </View>
  );
}
