export default function ChatsScreen(): null {
  return null;
}
