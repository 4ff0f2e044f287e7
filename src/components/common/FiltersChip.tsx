import Chip from './Chip';

interface FiltersChipProps {
  activeCount: number;
  onPress: () => void;
}

export default function FiltersChip({
  activeCount,
  onPress,
}: FiltersChipProps) {
  return activeCount > 0 ? (
    <Chip
      label={`Filters, ${activeCount} active`}
      text={`Filters · ${activeCount}`}
      active
      onPress={onPress}
    />
  ) : (
    <Chip label="Filters" icon="tune-variant" onPress={onPress} />
  );
}
