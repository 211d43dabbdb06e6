from core.events import get_account_group, get_care_group, get_patient_group, get_practice_group, get_staff_group
from members.access import get_accessible_patient_ids, get_care_patient_ids
from members.sessions import find_member, find_valid_token


def find_live_groups(bearer_token: str) -> set[str] | None:
    """Return the event groups that the token's holder may hear, or None if the token is not valid."""
    token = find_valid_token(bearer_token)
    if token is None:
        return None
    groups = {get_account_group(token.user_id)}
    member = find_member(token.user)
    if member is None:
        return groups
    groups.add(get_practice_group(member.practice_id))
    if member.is_staff:
        return groups | {get_staff_group(member.practice_id)}
    groups.update(map(get_patient_group, get_accessible_patient_ids(member)))
    groups.update(map(get_care_group, get_care_patient_ids(member)))
    return groups
