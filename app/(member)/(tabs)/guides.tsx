export default function GuidesScreen(): null {
  return null;
}
