import type { ProjectDetail, Task } from '@renolark/contract';

export function listTasks(project: ProjectDetail): Task[] {
  return project.phases.flatMap((phase) => phase.tasks);
}

export function countDoneTasks(tasks: Task[]): number {
  return tasks.filter((task) => task.done).length;
}

/** `today` is a calendar date (yyyy-MM-dd), so the comparison involves no time zone. */
export function isOverdue({ done, dueDate }: Pick<Task, 'done' | 'dueDate'>, today: string): boolean {
  return !done && dueDate !== null && dueDate < today;
}
