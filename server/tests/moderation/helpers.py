from setlight.claims.models import Claim, ClaimMethod, ClaimState
from setlight.moderation.schemas import LoggedAction, QueueItem
from tests.responses import fetch_items

TARGET_TYPES = ["clip", "dj", "event", "brand"]
REASON = {"reason": "Breaks the terms."}


async def insert_claim(factory, dj, user=None, **values):
    user = user or await factory.create_user()
    defaults = {"method": ClaimMethod.CODE, "state": ClaimState.PENDING, "created_at": factory.now}
    return await factory.insert_row(Claim(dj_id=dj.id, user_id=user.id, **defaults | values))


def post_report(client, target_type, target, reason="spam", **fields):
    body = {"targetType": target_type, "targetId": str(target.id), "reason": reason}
    return client.post("/reports", json=body | fields)


def post_merge(client, kept_dj, merged_dj):
    body = {"keptDjId": str(kept_dj.id), "mergedDjId": str(merged_dj.id)}
    return client.post("/moderation/djs/merge", json=body)


def fetch_queue(client, **params):
    return fetch_items(client, "/moderation/queue", QueueItem, **params)


def fetch_log(client):
    return fetch_items(client, "/moderation/actions", LoggedAction)
