"""Walks every route of the OpenAPI description as each kind of outsider."""

import pytest

from app.models.enums import Role
from dev.example_requests import FINAL_OPERATIONS, build_requests
from tests.support.phone import Phone

# Each rule gives the status with which it refuses an outsider.
PUBLIC = {}
ANY_MEMBER = {"anonymous": 401, "deactivated": 401}
MANAGER = ANY_MEMBER | {"foreman": 403}
ADMIN = MANAGER | {"unassigned_site_manager": 403}
ADMIN_OF_RECORD = ADMIN | {"other_company": 404}
MANAGER_OF_PROPERTY = MANAGER | {"unassigned_site_manager": 404, "other_company": 404}
MANAGER_OR_FOREMAN_OF_TASK = MANAGER_OF_PROPERTY | {"foreman": 404}

OPERATIONS_BY_RULE = [
    (PUBLIC, "requestCode verifyCode registerCompany getForemanGreeting signInForeman"),
    (
        ANY_MEMBER,
        """updateProfile deleteAccount getSubscription pushChanges pullRows uploadMedia
        listApprovedTasks listHolidayRegions""",
    ),
    (MANAGER, "getCompanyInsights"),
    (
        ADMIN,
        """updateCompany deleteCompany createExportLink inviteMember createForeman createProperty
        setHolidayRegion createHoliday""",
    ),
    (
        ADMIN_OF_RECORD,
        """resendInvitation renewForemanLink resetPin updateMember deactivateMember
        reactivateMember assignProperties updateProperty deleteProperty createRecipient
        updateRecipient deleteRecipient saveTemplate deleteTemplate deleteHoliday""",
    ),
    (
        MANAGER_OF_PROPERTY,
        """createArea reorderAreas importChecklist updateArea deleteArea duplicateArea createPoint
        applyTemplate reorderPoints updatePoint deletePoint reassignTask listInspections
        getInspection getPropertyInsights getReportPdf getReportLink listReportDeliveries
        resendReport createReportPreview createDoorLabels createInspectionPdf""",
    ),
    (MANAGER_OR_FOREMAN_OF_TASK, "getTask getMediaUrl"),
]
RULE_BY_OPERATION = {name: rule for rule, names in OPERATIONS_BY_RULE for name in names.split()}


@pytest.fixture
def token_by_outsider(client, factory, company, unassigned_site_manager, other_company_admin):
    deactivated = factory.create_member(company, Role.ADMIN, active=False)
    return {
        "anonymous": None,
        "deactivated": Phone(client, deactivated).token,
        "foreman": Phone(client, factory.create_member(company, Role.FOREMAN)).token,
        "unassigned_site_manager": unassigned_site_manager.token,
        "other_company": other_company_admin.token,
    }


def test_every_route_has_a_rule(client):
    paths = client.app.openapi()["paths"].values()

    operation_ids = {operation["operationId"] for path in paths for operation in path.values()}

    assert operation_ids == set(RULE_BY_OPERATION)


def test_administrator_succeeds_with_every_example_request(admin_client, targets):
    responses = {
        name: admin_client.request(**request)
        for name, request in build_requests(admin_client.app.openapi(), targets)
        if name not in FINAL_OPERATIONS
    }

    assert {name: response.text for name, response in responses.items() if response.is_error} == {}


@pytest.mark.parametrize("outsider", MANAGER_OF_PROPERTY)
def test_outsider_is_refused_as_the_rules_state(client, targets, token_by_outsider, outsider):
    expected = {
        name: rule[outsider] for name, rule in RULE_BY_OPERATION.items() if outsider in rule
    }
    token = token_by_outsider[outsider]
    client.headers = {"Authorization": f"Bearer {token}"} if token else {}

    statuses = {
        name: client.request(**request).status_code
        for name, request in build_requests(client.app.openapi(), targets)
        if name in expected
    }

    assert statuses == expected
