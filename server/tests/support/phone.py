"""An HTTP client that acts as one member's phone."""

from uuid import uuid4

from app.services.tokens import create_session_token
from tests.support.factory import Factory
from tests.support.images import create_image_bytes


class Phone:
    def __init__(self, client, member):
        self.client = client
        self.member = member
        self.resources = client.app.state.resources
        self.token = create_session_token(self.resources.settings, member)

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def put(self, path, body):
        return self.request("PUT", path, json=body)

    def patch(self, path, body):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def post_media(self, content, kind="photo", key=None):
        data = {"key": key or str(uuid4()), "kind": kind}
        return self.request("POST", "/media", data=data, files={"file": ("image", content)})

    def upload(self, kind="photo", content=None, key=None):
        return self.post_media(content or create_image_bytes(), kind, key).json()["key"]

    def push(self, *changes):
        return self.post("/sync", {"changes": changes}).raise_for_status().json()["results"]

    def pull(self, since=None):
        params = {"since": since} if since else {}
        return self.get("/sync", **params).raise_for_status().json()

    def build_change(self, change_type, **fields):
        updated_at = self.resources.clock().isoformat()
        return {"id": str(uuid4()), "type": change_type, "updatedAt": updated_at, **fields}

    def build_start(self, area):
        points = Factory(self.resources).load_points(area)
        return self.build_change(
            "startInspection",
            inspectionId=str(uuid4()),
            areaId=str(area.id),
            checklist=[{"pointId": str(point.id), "label": point.label} for point in points],
        )

    def build_rating(self, start, point_index, result="ok", **fields):
        values = {
            "inspectionId": start["inspectionId"],
            "pointId": start["checklist"][point_index]["pointId"],
            "result": result,
            "note": "Limescale" if result == "deficient" else None,
            "photoKeys": [],
            "photoMarks": {},
            "ratedAt": self.resources.clock().isoformat(),
        }
        return self.build_change("ratePoint", **values | fields)

    def build_completion(self, start, ratings=(), **fields):
        """Signs `ratings`, and every other point of the checklist as satisfactory."""
        rating_by_point_id = {rating["pointId"]: rating for rating in ratings}
        values = {
            "inspectionId": start["inspectionId"],
            "areaId": start["areaId"],
            "startedAt": start["updatedAt"],
            "ratings": [
                item | rating_by_point_id.get(item["pointId"], self.build_rating(start, index))
                for index, item in enumerate(start["checklist"])
            ],
            "managerSignatureKey": self.upload("signature"),
            "contactName": None,
            "contactSignatureKey": None,
        }
        return self.build_change("completeInspection", **values | fields)

    def inspect(self, area, deficient_count=0, **defect_fields):
        """Complete an inspection whose first points are deficient with a photo; return its id."""
        start = self.build_start(area)
        defects = [
            self.build_rating(
                start, index, "deficient", **{"photoKeys": [self.upload()]} | defect_fields
            )
            for index in range(deficient_count)
        ]
        return self.push(start, self.build_completion(start, defects))[-1]["inspectionId"]

    def report_done(self, task_id):
        fields = {"taskId": str(task_id), "photoKeys": [self.upload()], "note": None}
        return self.push(self.build_change("reportTaskDone", **fields))[0]

    def approve_task(self, task_id, attempt_count=1):
        fields = {"taskId": str(task_id), "attemptCount": attempt_count}
        return self.push(self.build_change("approveTask", **fields))[0]

    def return_task(self, task_id, reason="Still dirty", attempt_count=1):
        fields = {"taskId": str(task_id), "attemptCount": attempt_count, "reason": reason}
        return self.push(self.build_change("returnTask", **fields))[0]
