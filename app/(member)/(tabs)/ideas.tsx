export default function IdeasScreen(): null {
  return null;
}
