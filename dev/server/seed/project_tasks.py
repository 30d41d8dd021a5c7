from dev.server.seed.context import SeedContext, get_past_time, get_relative_date
from redloop.models.project_tasks import ProjectTask, TaskComment

# Project, title, assignee, days until due, and whether it is done.
TASKS = [
    ("Cedar Ridge Medical", "Firestop sleeves at Stair 1", "luis", -2, False),
    ("Cedar Ridge Medical", "Meter SLC 2 for ground faults", "luis", 0, False),
    ("Cedar Ridge Medical", "Label the NAC 7 end-of-line", "luis", 0, True),
    ("Cedar Ridge Medical", "Pretest elevator recall", "luis", 4, False),
    ("Cedar Ridge Medical", "Pull dust covers on Level 1", "luis", 6, False),
    ("Cedar Ridge Medical", "Trim strobes in the south corridor", "sam", 1, False),
    ("Cedar Ridge Medical", "Set boxes on Level 3 east", "sam", 12, False),
    ("Cedar Ridge Medical", "Order bases", "dana", None, False),
    ("Cedar Ridge Medical", "Mount the annunciator back box", "sam", -5, True),
    ("Harbor Point Garage", "Schedule the acceptance test", "dana", 9, False),
    ("Harbor Point Garage", "Swap the damaged horn strobe at the ramp", "sam", 2, False),
    ("Foundry Lofts", "Walk the riser closets with the electrician", "luis", 3, False),
]

# Task title, author and text.
COMMENTS = [
    ("Firestop sleeves at Stair 1", "dana", "The inspector wants these closed before cover."),
    ("Firestop sleeves at Stair 1", "luis", "Out of putty. More comes on tomorrow’s truck."),
    ("Pretest elevator recall", "dana", "The elevator mechanic is on site from 7 to 11."),
]


def seed_tasks(context: SeedContext) -> None:
    tasks_by_title = {
        title: ProjectTask(
            project_id=context.projects[project_name].id,
            title=title,
            assignee_id=context.users[assignee_key].id,
            due_date=None if day_offset is None else get_relative_date(day_offset),
            done=done,
            done_at=get_past_time(day_offset or 0, 8, 5) if done else None,
        )
        for project_name, title, assignee_key, day_offset, done in TASKS
    }
    context.session.add_all(tasks_by_title.values())
    context.session.flush()
    for index, (title, author_key, text) in enumerate(COMMENTS):
        task = tasks_by_title[title]
        comment = TaskComment(
            project_id=task.project_id,
            task_id=task.id,
            user_id=context.users[author_key].id,
            text=text,
            at=get_past_time(-1, 9 + index, 20),
        )
        context.session.add(comment)
