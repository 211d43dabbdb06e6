"""npm run fault-run: kills each server in turn under a booking load, then verifies that nothing was lost."""

import sys

from stack import open_stack


def main() -> int:
    with open_stack() as stack:
        stack.setup_django()
        # Models can be imported only after django.setup().
        from fault_run.faults import run_faults

        failures = run_faults(stack)
    for failure in failures[:20]:
        print(f"FAILED: {failure}")
    print(f"{len(failures)} checks failed." if failures else "The fault run passed.")
    return 1 if failures else 0


if __name__ == "__main__":
    sys.exit(main())
