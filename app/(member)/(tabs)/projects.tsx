export default function ProjectsScreen(): null {
  return null;
}
