import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { usePalette } from '../context/ThemeContext';

export function Card({ className = 'p-4', style, ...viewProps }) {
  const shadowStyle = { boxShadow: `0 2px 12px ${usePalette().shadow}` };
  return (
    <View
      className={`rounded-card bg-surface ${className}`}
      style={[shadowStyle, style]}
      {...viewProps}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }) {
  return (
    <Card className="px-4 py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
