openapi: 3.0.3
info:
  title: Tagtill API
  version: 1.0.0
  description: >-
    Amounts are integers of cents. A create call takes a client-generated `id`, so a retry has one
    effect. Invalid input is 422 `validation_failed`, and a rule that forbids the action now is 409.
    A member with the wrong role gets 403, and a non-member gets 404.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Check that the process responds
      security: []
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
    head:
      operationId: headHealth
      tags: [health]
      summary: Check that the process responds
      security: []
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Check that PostgreSQL responds
      security: []
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /auth/register:
    post:
      operationId: registerAccount
      tags: [accounts]
      summary: Create an account and a session
      description: >-
        409 `email_duplicate`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountCreate' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: logIn
      tags: [accounts]
      summary: Create a session
      description: >-
        401 `invalid_credentials`; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logOut
      tags: [accounts]
      summary: Revoke the session
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [accounts]
      summary: Mail a reset code
      description: >-
        The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [accounts]
      summary: Set a password and revoke all sessions
      description: >-
        422 `invalid_code`; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [accounts]
      summary: Read the signed-in user
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [accounts]
      summary: Change the display name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      tags: [accounts]
      summary: Anonymize the account and revoke its sessions
      description: >-
        422 `invalid_password`; 409 `last_organizer`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /bazaars:
    get:
      operationId: listBazaars
      tags: [bazaars]
      summary: List the user's bazaars, latest start first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BazaarList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createBazaar
      tags: [bazaars]
      summary: Create a bazaar with the user as organizer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BazaarCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getBazaar
      tags: [bazaars]
      summary: Read a bazaar
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateBazaar
      tags: [bazaars]
      summary: Change the settings
      description: >-
        409 `bazaar_not_in_setup` for the currency; `bazaar_settled` for the fees.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BazaarUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteBazaar
      tags: [bazaars]
      summary: Delete a bazaar in setup
      description: >-
        409 `bazaar_not_in_setup`.
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/open:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: openBazaar
      tags: [bazaars]
      summary: Move from setup to open
      description: >-
        Has no effect on a bazaar in the target status. 409 `invalid_status_transition`.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/close:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: closeBazaar
      tags: [bazaars]
      summary: Move from open to closed
      description: >-
        Has no effect on a bazaar in the target status. 409 `invalid_status_transition`.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/reopen:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: reopenBazaar
      tags: [bazaars]
      summary: Move from closed to open and discard draft settlements
      description: >-
        Has no effect on a bazaar in the target status. 409 `invalid_status_transition`,
        `items_carried_over`.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/copy:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: copyBazaar
      tags: [bazaars]
      summary: Create a bazaar from this one
      description: >-
        With `includeUnsoldItems`: 409 `bazaar_not_closed`, `conflicts_unresolved`,
        `registers_incomplete`, `items_carried_over`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BazaarCopy' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bazaar' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/summary:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getSummary
      tags: [bazaars]
      summary: Read the dashboard's figures
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Summary' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/audit-events:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listAuditEvents
      tags: [bazaars]
      summary: List the audit log, newest first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEventList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/events:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: streamEvents
      tags: [bazaars]
      summary: Receive version changes over WebSocket
      description: >-
        The client sends `{"token": "<session token>"}` first. The server sends the current version,
        then each later one. It closes with code 4401 when the session is invalid, and with 4404
        when the user is not a member.
      security: []
      responses:
        '101':
          description: Each message is a `BazaarEvent`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BazaarEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/memberships:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listMemberships
      tags: [team]
      summary: List members and open invitations
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MembershipList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createMembership
      tags: [team]
      summary: Invite an e-mail address
      description: >-
        409 `membership_duplicate`; 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateMembership
      tags: [team]
      summary: Change a role
      description: >-
        The open invitations whose codes the member issued expire. 409 `last_organizer`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMembership
      tags: [team]
      summary: Remove a member or an invitation
      description: >-
        The open invitations whose codes the member issued expire. 409 `last_organizer`.
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/memberships/{id}/resend:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resendInvitation
      tags: [team]
      summary: Replace the invitation code and mail it
      description: >-
        409 `membership_active`; 429 `rate_limited`.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      tags: [team]
      summary: Join a bazaar with a code
      description: >-
        422 `invalid_code`; 409 `membership_duplicate`; 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationAcceptance' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/vendors:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listVendors
      tags: [catalog]
      summary: List vendors by number
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VendorList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVendor
      tags: [catalog]
      summary: Add a vendor
      description: >-
        409 `vendor_number_duplicate`, `vendor_numbers_exhausted`, `bazaar_settled`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VendorCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/vendors/import:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: importVendors
      tags: [catalog]
      summary: Import vendors from CSV, XLSX or pasted rows
      description: >-
        All or nothing. A dry run reports bad rows with status 200; otherwise they give 422
        `import_rows_invalid` with `rows`. 413 `body_too_large`; 422 `file_unreadable`,
        `file_too_large`, `file_has_too_many_rows`, `file_has_no_rows`, `file_header_missing`,
        `file_column_missing`, `file_column_ambiguous`, `file_sheet_ambiguous`.
      parameters:
        - $ref: '#/components/parameters/ImportId'
        - $ref: '#/components/parameters/DryRun'
        - $ref: '#/components/parameters/SkipDuplicates'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/vendors/{id}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getVendor
      tags: [catalog]
      summary: Read a vendor
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateVendor
      tags: [catalog]
      summary: Change a vendor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VendorUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteVendor
      tags: [catalog]
      summary: Delete a vendor and their items
      description: >-
        409 `vendor_has_sales`, `bazaar_settled`.
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/vendors/{id}/pickup:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    put:
      operationId: recordPickup
      tags: [catalog]
      summary: Record what became of a vendor's unsold items
      description: >-
        All or nothing. 409 `item_sold`, `item_of_other_vendor`, `items_carried_over`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PickupUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemBatch' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listItems
      tags: [catalog]
      summary: List items
      description: >-
        In code order for a pre-sorted bazaar, otherwise newest first.
      parameters:
        - { name: vendorId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ItemStatus' } }
        - { name: code, in: query, schema: { $ref: '#/components/schemas/ItemCode' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createItem
      tags: [catalog]
      summary: Add an item
      description: >-
        409 `bazaar_closed`, `bazaar_settled`, `item_numbers_exhausted`, `item_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items/counts:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getItemCounts
      tags: [catalog]
      summary: Count items by status
      parameters:
        - { name: vendorId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items/batch:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: createItems
      tags: [catalog]
      summary: Add items in the given order, all or nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemBatchCreate' }
      responses:
        '200':
          description: All items exist and are unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemBatch' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemBatch' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items/import:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: importItems
      tags: [catalog]
      summary: Import items from CSV, XLSX or pasted rows
      description: >-
        Limits and errors are those of `importVendors`.
      parameters:
        - $ref: '#/components/parameters/ImportId'
        - $ref: '#/components/parameters/DryRun'
        - $ref: '#/components/parameters/SkipDuplicates'
        - name: vendorId
          in: query
          description: The owner of all rows. A row that names another vendor is an error.
          schema: { $ref: '#/components/schemas/Uuid' }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items/{id}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getItem
      tags: [catalog]
      summary: Read an item
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateItem
      tags: [catalog]
      summary: Change an item
      description: >-
        A new price returns a labeled item to `registered`. 409 `item_sold`, `bazaar_closed`,
        `bazaar_settled`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteItem
      tags: [catalog]
      summary: Delete an item
      description: >-
        409 `item_sold`, `bazaar_closed`, `bazaar_settled`.
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items/{id}/withdraw:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: withdrawItem
      tags: [catalog]
      summary: Mark an item as taken back
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/items/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreItem
      tags: [catalog]
      summary: Undo a withdrawal
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/catalog:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getCatalog
      tags: [catalog]
      summary: Download the vendors and items that changed after a version
      description: >-
        In order of change, with tombstones; 5,000 items a page by default. After the last page, store the
        first page's `version` as the next `sinceVersion`.
      parameters:
        - { name: sinceVersion, in: query, schema: { type: integer, format: int64, minimum: 0 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000 } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogPage' }
        default: { $ref: '#/components/responses/Problem' }
  /label-layouts:
    get:
      operationId: listLabelLayouts
      tags: [labels]
      summary: List the sheet layouts
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LabelLayoutList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/labels:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: generateLabels
      tags: [labels]
      summary: Render labels and mark registered items as labeled
      description: >-
        409 `labels_disabled`; 422 `label_selection_empty`, `too_many_labels`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LabelRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/labels/preview:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: previewLabels
      tags: [labels]
      summary: Describe the labels without changing an item
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LabelRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LabelPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/registers:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listRegisters
      tags: [sales]
      summary: List registers with their totals
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisterDetailList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/registers/{id}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    put:
      operationId: sendHeartbeat
      tags: [sales]
      summary: Report a register's state
      description: >-
        A register id is unique within its bazaar, so a device can use one id in all bazaars.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Heartbeat' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Register' }
        default: { $ref: '#/components/responses/Problem' }
  /sales:
    post:
      operationId: uploadSale
      tags: [sales]
      summary: Record a sale
      description: >-
        A 409 means that the sale is stored as a conflict: its `code` is the `conflictReason` and
        its `sale` is the stored record. `cashierId` must name a current or former member. If it
        names no user at all, as after a restored backup, the sale is recorded under its first
        uploader. 422 `sale_id_reused`, `bazaar_not_open`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaleCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sale' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sale' }
        default: { $ref: '#/components/responses/Problem' }
  /sales/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSale
      tags: [sales]
      summary: Read a sale
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sale' }
        default: { $ref: '#/components/responses/Problem' }
  /sales/{id}/void:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: voidSale
      tags: [sales]
      summary: Void a sale and optionally record a replacement
      description: >-
        Repeating the same request has no further effect. 409 `sale_already_voided`, `sale_settled`.
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaleVoid' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sale' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/sales:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listSales
      tags: [sales]
      summary: List sales, newest first
      parameters:
        - name: registerId
          in: query
          description: Required for a cashier.
          schema: { $ref: '#/components/schemas/Uuid' }
        - { name: syncState, in: query, schema: { $ref: '#/components/schemas/SyncState' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/SaleStatus' } }
        - name: sinceVersion
          in: query
          description: Only sales whose `version` is greater.
          schema: { type: integer, format: int64, minimum: 0 }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SaleList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/conflicts:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listConflicts
      tags: [sales]
      summary: List unresolved conflicts in order of arrival
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConflictList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/conflicts/accept-late-sales:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: acceptLateSales
      tags: [sales]
      summary: Count every `bazaar_closed` and `bazaar_settled` sale with all its lines
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LateSaleAcceptance' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: listSettlements
      tags: [settlements]
      summary: List settlements by vendor number
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: payment, in: query, schema: { $ref: '#/components/schemas/PaymentFilter' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/generate:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: generateSettlements
      tags: [settlements]
      summary: Generate or regenerate all drafts and return the first page
      description: >-
        409 `bazaar_not_closed`, `bazaar_settled`, `conflicts_unresolved`.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/finalize:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: finalizeSettlements
      tags: [settlements]
      summary: Lock all settlements and return the first page
      description: >-
        409 `bazaar_not_closed`, `conflicts_unresolved`, `settlements_outdated`,
        `registers_incomplete`.
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementFinalization' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementList' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/slips:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getAllSlips
      tags: [settlements]
      summary: Render every vendor's slip into one file
      description: >-
        409 `settlements_missing`.
      responses:
        '200':
          description: OK.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/cash-breakdown:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getCashBreakdown
      tags: [settlements]
      summary: Sum the notes and coins of all outstanding payouts
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashBreakdown' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/{id}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSettlement
      tags: [settlements]
      summary: Read a settlement with its lines
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/{id}/slip:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSlip
      tags: [settlements]
      summary: Render one vendor's slip
      responses:
        '200':
          description: OK.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/settlements/{id}/payment:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    put:
      operationId: recordPayment
      tags: [settlements]
      summary: Mark a final settlement as paid
      description: >-
        409 `settlement_not_final`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Payment' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePayment
      tags: [settlements]
      summary: Undo a payment
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/reports:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getReports
      tags: [reports]
      summary: Compute the reports
      parameters:
        - $ref: '#/components/parameters/Date'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reports' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/exports/{name}:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - name: name
        in: path
        required: true
        schema: { $ref: '#/components/schemas/ExportName' }
    get:
      operationId: getExport
      tags: [reports]
      summary: Download a CSV file in the bazaar's locale
      description: >-
        `date` applies to the reports. Helpers can download vendors, items and templates.
      parameters:
        - $ref: '#/components/parameters/Date'
      responses:
        '200':
          description: OK.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/vendors/{id}/portal-link:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createPortalLink
      tags: [portal]
      summary: Return the vendor's link, creating it if none is active
      description: >-
        A link follows carried items into later bazaars. The caller must also be an organizer or
        helper of the link's latest bazaar, and an organizer of each settled bazaar that the link
        shows; otherwise 403 `forbidden`. Whoever kept a link can open it until it is revoked.
        409 `portal_disabled`.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalLink' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokePortalLink
      tags: [portal]
      summary: Invalidate the vendor's link
      description: >-
        Ends the link in all its bazaars. The caller must also be an organizer or helper of the
        latest one; otherwise 403 `forbidden`.
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/sign-up-link:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    get:
      operationId: getSignUpLink
      tags: [portal]
      summary: Return the public sign-up link
      description: >-
        409 `portal_disabled` unless `useVendorPortal` and `allowVendorSignUp` are true.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalLink' }
        default: { $ref: '#/components/responses/Problem' }
  /bazaars/{bazaarId}/vendor-mailings:
    parameters:
      - $ref: '#/components/parameters/BazaarId'
    post:
      operationId: createVendorMailing
      tags: [portal]
      summary: Mail every vendor their link or their result
      description: >-
        409 `portal_disabled`, `settlement_not_final`; 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VendorMailingCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VendorMailing' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VendorMailing' }
        default: { $ref: '#/components/responses/Problem' }
  /support:
    get:
      operationId: listSupportMessages
      tags: [support]
      summary: List the user's messages, newest first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportMessageList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSupportMessage
      tags: [support]
      summary: Mail a message to the support team
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportMessageCreate' }
      responses:
        '200':
          description: A record with this `id` exists and is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportMessage' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportMessage' }
        default: { $ref: '#/components/responses/Problem' }
  /support/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteSupportMessage
      tags: [support]
      summary: Delete a message
      responses:
        '204':
          description: No content.
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    BazaarId:
      name: bazaarId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Limit:
      name: limit
      in: query
      description: The page size; 50 by default.
      schema: { type: integer, minimum: 1, maximum: 200 }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page, which is `null` on the last page.
      schema: { type: string, maxLength: 200 }
    Search:
      name: search
      in: query
      schema: { type: string, maxLength: 100 }
    Date:
      name: date
      in: query
      description: Counts only the sales of this day, in the bazaar's time zone.
      schema: { type: string, format: date }
    ImportId:
      name: importId
      in: query
      required: true
      description: Repeating an import with the same id adds nothing.
      schema: { $ref: '#/components/schemas/Uuid' }
    DryRun:
      name: dryRun
      in: query
      schema: { type: boolean }
    SkipDuplicates:
      name: skipDuplicates
      in: query
      description: Leaves out the rows that match an existing record.
      schema: { type: boolean }

  responses:
    Problem:
      description: An error, identified by `code`.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Uuid: { type: string, format: uuid }
    Email:
      description: Trimmed, and compared without case.
      type: string
      minLength: 1
      maxLength: 254
    Password:
      description: At most 72 bytes in UTF-8.
      type: string
      minLength: 8
      maxLength: 72
    Name: { type: string, minLength: 1, maxLength: 100 }
    Locale:
      description: A BCP 47 language tag, such as `de-CH`.
      type: string
      minLength: 2
      maxLength: 35
    VendorNumber: { type: integer, minimum: 1, maximum: 9999 }
    ItemCode:
      description: Four digits of vendor number, then three of item number.
      type: string
      pattern: '^[0-9]{7}$'
    PriceCents: { type: integer, minimum: 10, maximum: 999999, multipleOf: 10 }
    FeeCents: { type: integer, minimum: 0, maximum: 999999 }
    AmountCents: { type: integer, minimum: 0, maximum: 2000000000 }

    ErrorCode:
      type: string
      enum:
        - validation_failed
        - malformed_request
        - body_too_large
        - unauthenticated
        - forbidden
        - not_found
        - method_not_allowed
        - id_reused
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_credentials
        - invalid_password
        - invalid_code
        - email_duplicate
        - last_organizer
        - membership_duplicate
        - membership_active
        - invalid_status_transition
        - bazaar_not_in_setup
        - bazaar_not_open
        - bazaar_not_closed
        - bazaar_closed
        - bazaar_settled
        - items_carried_over
        - vendor_number_duplicate
        - vendor_numbers_exhausted
        - vendor_limit_reached
        - vendor_has_sales
        - item_sold
        - item_numbers_exhausted
        - item_limit_reached
        - item_of_other_vendor
        - item_entry_ended
        - file_unreadable
        - file_too_large
        - file_has_too_many_rows
        - file_has_no_rows
        - file_header_missing
        - file_column_missing
        - file_column_ambiguous
        - file_sheet_ambiguous
        - import_rows_invalid
        - labels_disabled
        - label_selection_empty
        - too_many_labels
        - item_unavailable
        - item_already_sold
        - sale_id_reused
        - sale_already_voided
        - sale_settled
        - conflicts_unresolved
        - settlements_missing
        - settlements_outdated
        - registers_incomplete
        - settlement_not_final
        - portal_disabled
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - out_of_range
        - invalid_step
        - duplicate
        - not_found
        - mismatch
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          description: A dotted path, such as `items.3.priceCents`.
          type: string
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    Problem:
      description: >-
        `errors` names invalid fields, or the columns of a `file_column_*` error. `sale` comes with
        a conflicting upload, and `rows` with `import_rows_invalid`.
      type: object
      required: [status, code, detail]
      properties:
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        sale: { $ref: '#/components/schemas/Sale' }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }

    User:
      type: object
      required: [id, email, displayName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        displayName: { type: string }
    UserUpdate:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    AccountCreate:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        displayName: { $ref: '#/components/schemas/Name' }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { type: string, maxLength: 1000 }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, maxLength: 1000 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        locale: { $ref: '#/components/schemas/Locale' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 100 }
        password: { $ref: '#/components/schemas/Password' }

    Role:
      type: string
      enum: [organizer, cashier, helper]
    BazaarType:
      type: string
      enum: [children, bicycle, ski, second_hand_shop, other]
    BazaarStatus:
      type: string
      enum: [setup, open, closed, settled]
    ScanMode:
      type: string
      enum: [camera, laser, none]
    SettlementMode:
      type: string
      enum: [auto, manual]
    PayoutRoundingCents:
      description: Payouts are rounded to the nearest multiple; 0 leaves them exact.
      type: integer
      enum: [0, 10, 50]
    Bazaar:
      description: >-
        `nextBazaarId` is the copy that carries the unsold items.
      type: object
      required:
        - id
        - name
        - type
        - startsAt
        - endsAt
        - timeZone
        - locale
        - currency
        - commissionPct
        - labelFeeCents
        - participationFeeCents
        - payoutRoundingCents
        - useLabels
        - scanMode
        - settlementMode
        - preSorted
        - allowPriceOverride
        - priceStepCents
        - useVendorPortal
        - allowVendorSignUp
        - vendorNotes
        - status
        - createdBy
        - role
        - version
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        type: { $ref: '#/components/schemas/BazaarType' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        timeZone: { type: string }
        locale: { type: string }
        currency: { type: string }
        commissionPct: { type: number, format: double }
        labelFeeCents: { type: integer }
        participationFeeCents: { type: integer }
        payoutRoundingCents: { $ref: '#/components/schemas/PayoutRoundingCents' }
        useLabels: { type: boolean }
        scanMode: { $ref: '#/components/schemas/ScanMode' }
        settlementMode: { $ref: '#/components/schemas/SettlementMode' }
        preSorted: { type: boolean }
        allowPriceOverride: { type: boolean }
        priceStepCents: { type: integer }
        maxItemsPerVendor: { type: integer }
        useVendorPortal: { type: boolean }
        allowVendorSignUp: { type: boolean }
        maxVendorCount: { type: integer }
        itemEntryEndsAt: { type: string, format: date-time }
        vendorNotes: { type: string }
        status: { $ref: '#/components/schemas/BazaarStatus' }
        closedAt: { type: string, format: date-time }
        nextBazaarId: { $ref: '#/components/schemas/Uuid' }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        role: { $ref: '#/components/schemas/Role' }
        version:
          description: Rises with every change to the bazaar's data.
          type: integer
          format: int64
    BazaarSettings:
      description: An absent field keeps its value or default; `null` removes an optional rule.
      type: object
      properties:
        type: { $ref: '#/components/schemas/BazaarType' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        timeZone:
          description: An IANA time zone name.
          type: string
          minLength: 1
          maxLength: 64
        locale: { $ref: '#/components/schemas/Locale' }
        currency:
          description: An ISO 4217 currency with two decimals.
          type: string
          pattern: '^[A-Z]{3}$'
        commissionPct:
          description: At most two decimals.
          type: number
          format: double
          minimum: 0
          maximum: 50
        labelFeeCents: { $ref: '#/components/schemas/FeeCents' }
        participationFeeCents: { $ref: '#/components/schemas/FeeCents' }
        payoutRoundingCents: { $ref: '#/components/schemas/PayoutRoundingCents' }
        useLabels: { type: boolean }
        scanMode: { $ref: '#/components/schemas/ScanMode' }
        settlementMode: { $ref: '#/components/schemas/SettlementMode' }
        preSorted: { type: boolean }
        allowPriceOverride: { type: boolean }
        priceStepCents: { type: integer, minimum: 10, maximum: 10000, multipleOf: 10 }
        maxItemsPerVendor: { type: integer, minimum: 1, maximum: 999, nullable: true }
        useVendorPortal: { type: boolean }
        allowVendorSignUp: { type: boolean }
        maxVendorCount:
          description: Sign-up stops at this count. The team can still add vendors.
          type: integer
          minimum: 1
          maximum: 9999
          nullable: true
        itemEntryEndsAt:
          description: The vendors' entry deadline; `startsAt` applies without one.
          type: string
          format: date-time
          nullable: true
        vendorNotes: { type: string, maxLength: 5000 }
    BazaarCreate:
      allOf:
        - $ref: '#/components/schemas/BazaarSettings'
        - type: object
          required: [id, name]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            name: { $ref: '#/components/schemas/Name' }
    BazaarUpdate:
      allOf:
        - $ref: '#/components/schemas/BazaarSettings'
        - type: object
          properties:
            name: { $ref: '#/components/schemas/Name' }
    BazaarCopy:
      type: object
      required: [id, name, startsAt, endsAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        includeTeam: { type: boolean }
        includeVendors: { type: boolean }
        includeUnsoldItems:
          description: Requires `includeVendors`, and sets `nextBazaarId` on the source.
          type: boolean
        openImmediately: { type: boolean }
        ignoredRegisterIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
          maxItems: 1000
    BazaarList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Bazaar' } }
        nextCursor: { type: string, nullable: true }
    Summary:
      type: object
      required:
        - vendorCount
        - itemCount
        - soldCount
        - unlabeledCount
        - memberCount
        - todayRevenueCents
        - totalRevenueCents
        - todayRevenueByHour
        - conflictCount
      properties:
        vendorCount: { type: integer }
        itemCount:
          description: Items that are not withdrawn.
          type: integer
        soldCount: { type: integer }
        unlabeledCount:
          description: Items in status `registered`.
          type: integer
        memberCount:
          description: Members and open invitations.
          type: integer
        todayRevenueCents: { type: integer }
        totalRevenueCents: { type: integer }
        todayRevenueByHour: { type: array, items: { $ref: '#/components/schemas/HourlyRevenue' } }
        conflictCount: { type: integer }
    AuditAction:
      type: string
      enum:
        - bazaar_opened
        - bazaar_closed
        - bazaar_reopened
        - bazaar_settled
        - items_carried_over
        - fee_changed
        - sale_voided
        - register_ignored
        - payment_recorded
        - payment_undone
        - role_changed
        - member_removed
    AuditDetails:
      description: >-
        The values that apply to the action. Changed values are spelled as in JSON, without quotes.
      type: object
      properties:
        vendorNumber: { type: integer }
        deviceName: { type: string }
        memberName: { type: string }
        saleId: { $ref: '#/components/schemas/Uuid' }
        amountCents:
          description: The amount that a void removed, or that was paid.
          type: integer
        field:
          description: The changed fee, by its name in `Bazaar` or `Vendor`.
          type: string
        previousValue: { type: string }
        newValue: { type: string }
    AuditEvent:
      type: object
      required: [id, action, details, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        action: { $ref: '#/components/schemas/AuditAction' }
        actorName:
          description: Absent for a background job or a deleted account.
          type: string
        details: { $ref: '#/components/schemas/AuditDetails' }
        createdAt: { type: string, format: date-time }
    AuditEventList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
        nextCursor: { type: string, nullable: true }
    BazaarEvent:
      type: object
      required: [bazaarId, version]
      properties:
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        version: { type: integer, format: int64 }

    MembershipStatus:
      type: string
      enum: [invited, active]
    Membership:
      type: object
      required: [id, bazaarId, invitedEmail, role, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        invitedEmail: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        invitationExpiresAt: { type: string, format: date-time }
        invitationCode:
          description: Only in the response that creates the code.
          type: string
    MembershipCreate:
      type: object
      required: [id, invitedEmail, role]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        invitedEmail: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
    MembershipUpdate:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    MembershipList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        nextCursor: { type: string, nullable: true }
    InvitationAcceptance:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 100 }

    ParticipationFeeStatus:
      type: string
      enum: [due, waived, prepaid]
    ItemCounts:
      type: object
      required: [registered, labeled, sold, withdrawn]
      properties:
        registered: { type: integer }
        labeled: { type: integer }
        sold: { type: integer }
        withdrawn: { type: integer }
    Vendor:
      description: >-
        Cashiers receive no optional field. Only organizers receive `commissionPct` and
        `participationFeeStatus`.
      type: object
      required: [id, bazaarId, number, name, isPlaceholder, itemCounts, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        number: { type: integer }
        name: { type: string }
        isPlaceholder:
          description: Created by a sale with an unknown number; `name` is empty until it is set.
          type: boolean
        itemCounts: { $ref: '#/components/schemas/ItemCounts' }
        createdAt: { type: string, format: date-time }
        phone: { type: string }
        email: { type: string }
        payoutNote: { type: string }
        iban: { type: string }
        hasPortalLink: { type: boolean }
        commissionPct: { type: number, format: double }
        participationFeeStatus: { $ref: '#/components/schemas/ParticipationFeeStatus' }
    VendorSettings:
      description: >-
        An absent field keeps its value; an empty string or `null` clears it. Only organizers can
        send `commissionPct` and `participationFeeStatus`.
      type: object
      properties:
        phone: { type: string, maxLength: 40 }
        email: { type: string, maxLength: 254 }
        payoutNote: { type: string, maxLength: 500 }
        iban: { type: string, maxLength: 50 }
        commissionPct:
          description: Replaces the bazaar's commission for this vendor.
          type: number
          format: double
          minimum: 0
          maximum: 50
          nullable: true
        participationFeeStatus: { $ref: '#/components/schemas/ParticipationFeeStatus' }
    VendorCreate:
      allOf:
        - $ref: '#/components/schemas/VendorSettings'
        - type: object
          required: [id, name]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            name: { $ref: '#/components/schemas/Name' }
            number: { $ref: '#/components/schemas/VendorNumber' }
    VendorUpdate:
      allOf:
        - $ref: '#/components/schemas/VendorSettings'
        - type: object
          properties:
            name: { $ref: '#/components/schemas/Name' }
    VendorList:
      type: object
      required: [data, nextCursor, totalCount]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Vendor' } }
        nextCursor: { type: string, nullable: true }
        totalCount:
          description: Vendors that match `search`.
          type: integer

    ItemStatus:
      type: string
      enum: [registered, labeled, sold, withdrawn]
    PickupStatus:
      type: string
      enum: [returned, donated, missing]
    Item:
      type: object
      required:
        - id
        - bazaarId
        - vendorId
        - vendorNumber
        - vendorName
        - itemNo
        - code
        - description
        - priceCents
        - status
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        vendorId: { $ref: '#/components/schemas/Uuid' }
        vendorNumber: { type: integer }
        vendorName: { type: string }
        itemNo: { type: integer }
        code: { $ref: '#/components/schemas/ItemCode' }
        description: { type: string }
        size: { type: string }
        priceCents: { type: integer }
        status: { $ref: '#/components/schemas/ItemStatus' }
        saleId: { $ref: '#/components/schemas/Uuid' }
        soldAt: { type: string, format: date-time }
        soldDeviceName: { type: string }
        pickupStatus: { $ref: '#/components/schemas/PickupStatus' }
        updatedAt: { type: string, format: date-time }
    ItemCreate:
      type: object
      required: [id, vendorId, description, priceCents]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        vendorId: { $ref: '#/components/schemas/Uuid' }
        description: { type: string, minLength: 1, maxLength: 60 }
        size: { type: string, maxLength: 20 }
        priceCents: { $ref: '#/components/schemas/PriceCents' }
    ItemUpdate:
      type: object
      properties:
        description: { type: string, minLength: 1, maxLength: 60 }
        size:
          description: An empty string clears it.
          type: string
          maxLength: 20
        priceCents: { $ref: '#/components/schemas/PriceCents' }
    ItemBatchCreate:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ItemCreate' }
          minItems: 1
          maxItems: 999
    ItemBatch:
      type: object
      required: [data]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Item' } }
    ItemList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Item' } }
        nextCursor: { type: string, nullable: true }
    PickupEntry:
      description: An absent `pickupStatus` clears it.
      type: object
      required: [itemId]
      properties:
        itemId: { $ref: '#/components/schemas/Uuid' }
        pickupStatus: { $ref: '#/components/schemas/PickupStatus' }
    PickupUpdate:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PickupEntry' }
          minItems: 1
          maxItems: 999
    CatalogVendor:
      type: object
      required: [id, number, name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        number: { type: integer }
        name: { type: string }
        isDeleted: { type: boolean }
    CatalogItem:
      description: >-
        The vendor number is the first four digits of `code`. `soldAt` is in whole seconds.
      type: object
      required: [id, code, description, priceCents, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        code: { $ref: '#/components/schemas/ItemCode' }
        description: { type: string }
        size: { type: string }
        priceCents: { type: integer }
        status: { $ref: '#/components/schemas/ItemStatus' }
        soldAt: { type: string, format: date-time }
        soldDeviceName: { type: string }
        isDeleted: { type: boolean }
    CatalogPage:
      type: object
      required: [version, vendors, items, nextCursor]
      properties:
        version: { type: integer, format: int64 }
        totalItemCount:
          description: Items on all pages; only on the first page.
          type: integer
        vendors: { type: array, items: { $ref: '#/components/schemas/CatalogVendor' } }
        items: { type: array, items: { $ref: '#/components/schemas/CatalogItem' } }
        nextCursor: { type: string, nullable: true }

    ImportErrorCode:
      type: string
      enum:
        - description_missing
        - description_too_long
        - size_too_long
        - price_missing
        - price_invalid
        - price_ambiguous
        - price_out_of_range
        - price_invalid_step
        - vendor_missing
        - vendor_unknown
        - vendor_mismatch
        - vendor_number_invalid
        - vendor_number_duplicate
        - vendor_numbers_exhausted
        - item_number_invalid
        - item_number_duplicate
        - item_numbers_exhausted
        - item_limit_reached
        - name_missing
        - name_too_long
        - phone_too_long
        - email_invalid
        - payout_note_too_long
        - iban_invalid
        - column_count_mismatch
    ImportRow:
      description: >-
        An item row has `vendorNumber` to `priceCents`; a vendor row has `number` to `iban`.
      type: object
      required: [rowNumber]
      properties:
        rowNumber:
          description: The row's number in the file, from 1.
          type: integer
        vendorNumber: { type: integer }
        itemNo: { type: integer }
        description: { type: string }
        size: { type: string }
        priceCents: { type: integer }
        number: { type: integer }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        payoutNote: { type: string }
        iban: { type: string }
        isDuplicate:
          description: The row matches an existing record.
          type: boolean
        errorCode: { $ref: '#/components/schemas/ImportErrorCode' }
        errorValue:
          description: The cell that caused `errorCode`.
          type: string
    ImportResult:
      type: object
      required: [rows, importedCount, errorCount, duplicateCount, ignoredColumns]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        importedCount:
          description: 0 in a dry run. A repeated `importId` returns the first count.
          type: integer
        errorCount: { type: integer }
        duplicateCount: { type: integer }
        ignoredColumns:
          description: Headers that name no field.
          type: array
          items: { type: string }

    LabelLayout:
      type: object
      required:
        - id
        - pageName
        - pageWidthMm
        - pageHeightMm
        - columnCount
        - rowCount
        - labelWidthMm
        - labelHeightMm
        - leftMm
        - topMm
        - pitchXMm
        - pitchYMm
        - isDefault
      properties:
        id: { type: string }
        pageName: { type: string }
        pageWidthMm: { type: number, format: double }
        pageHeightMm: { type: number, format: double }
        columnCount: { type: integer }
        rowCount: { type: integer }
        labelWidthMm: { type: number, format: double }
        labelHeightMm: { type: number, format: double }
        leftMm: { type: number, format: double }
        topMm: { type: number, format: double }
        pitchXMm: { type: number, format: double }
        pitchYMm: { type: number, format: double }
        isDefault:
          description: The default among the layouts with this grid.
          type: boolean
    LabelLayoutList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/LabelLayout' } }
        nextCursor: { type: string, nullable: true }
    LabelRequest:
      description: >-
        Selects `itemIds`, or else the registered and labeled items of `vendorId` or of the bazaar.
        Labels are in code order.
      type: object
      required: [layoutId]
      properties:
        layoutId: { type: string, maxLength: 40 }
        vendorId: { $ref: '#/components/schemas/Uuid' }
        itemIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
          minItems: 1
          maxItems: 10000
        onlyUnlabeled: { type: boolean }
        startIndex:
          description: The first position on the first sheet, row by row.
          type: integer
          minimum: 0
          maximum: 39
        offsetXMm: { type: number, format: double, minimum: -10, maximum: 10 }
        offsetYMm: { type: number, format: double, minimum: -10, maximum: 10 }
        showCutLines: { type: boolean }
    LabelText:
      description: >-
        `xMm` is the left edge of the text and `yMm` its baseline, from the top left of the label.
      type: object
      required: [text, xMm, yMm, fontSizeMm, isBold]
      properties:
        text: { type: string }
        xMm: { type: number, format: double }
        yMm: { type: number, format: double }
        fontSizeMm: { type: number, format: double }
        isBold: { type: boolean }
    LabelBar:
      type: object
      required: [xMm, yMm, widthMm, heightMm]
      properties:
        xMm: { type: number, format: double }
        yMm: { type: number, format: double }
        widthMm: { type: number, format: double }
        heightMm: { type: number, format: double }
    LabelDrawing:
      type: object
      required: [code, texts, bars]
      properties:
        code: { $ref: '#/components/schemas/ItemCode' }
        texts: { type: array, items: { $ref: '#/components/schemas/LabelText' } }
        bars: { type: array, items: { $ref: '#/components/schemas/LabelBar' } }
    LabelPreview:
      type: object
      required: [labelCount, pageCount, itemIds]
      properties:
        labelCount:
          description: All selected labels, also beyond the limit of 10,000.
          type: integer
        pageCount: { type: integer }
        itemIds:
          description: >-
            The first 10,000 selected items. Rendering by these ids can be retried, because it does
            not depend on their status.
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
        firstLabel: { $ref: '#/components/schemas/LabelDrawing' }

    Heartbeat:
      description: >-
        `floatCents` is the cash in the drawer at the start, and `countedCents` the cash at the
        close.
      type: object
      required: [deviceName, sequence, saleCount, isSelling]
      properties:
        deviceName: { $ref: '#/components/schemas/Name' }
        sequence:
          description: A heartbeat is ignored unless this exceeds the stored value.
          type: integer
          format: int64
          minimum: 0
        saleCount: { type: integer, minimum: 0, maximum: 2000000000 }
        isSelling: { type: boolean }
        floatCents: { $ref: '#/components/schemas/AmountCents' }
        countedCents: { $ref: '#/components/schemas/AmountCents' }
    Register:
      type: object
      required:
        - id
        - bazaarId
        - deviceName
        - sequence
        - saleCount
        - receivedSaleCount
        - isSelling
        - isSyncComplete
        - lastHeartbeatAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        deviceName: { type: string }
        sequence: { type: integer, format: int64 }
        saleCount: { type: integer }
        receivedSaleCount: { type: integer }
        isSelling: { type: boolean }
        isSyncComplete: { type: boolean }
        lastHeartbeatAt: { type: string, format: date-time }
        floatCents: { type: integer }
        countedCents: { type: integer }
    RegisterVoid:
      type: object
      required: [saleId, amountCents, voidedAt]
      properties:
        saleId: { $ref: '#/components/schemas/Uuid' }
        amountCents:
          description: The sale total minus the total of its replacement.
          type: integer
        voidedAt: { type: string, format: date-time }
    RegisterDetail:
      allOf:
        - $ref: '#/components/schemas/Register'
        - type: object
          required: [completedSaleCount, revenueCents, voidedCents, voids, expectedCents]
          properties:
            completedSaleCount: { type: integer }
            revenueCents:
              description: The total of completed sales, with those in conflict.
              type: integer
            voidedCents: { type: integer }
            voids:
              description: Voids whose amount is not 0.
              type: array
              items: { $ref: '#/components/schemas/RegisterVoid' }
            expectedCents:
              description: >-
                `floatCents` plus `revenueCents`.
              type: integer
            differenceCents:
              description: >-
                `countedCents` minus `expectedCents`.
              type: integer
    RegisterDetailList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/RegisterDetail' } }
        nextCursor: { type: string, nullable: true }
    SaleStatus:
      type: string
      enum: [completed, voided]
    SyncState:
      description: >-
        `pending` occurs only on a device.
      type: string
      enum: [pending, synced, conflict]
    ConflictReason:
      type: string
      enum: [bazaar_settled, bazaar_closed, item_unavailable, item_already_sold]
    SaleLineCreate:
      type: object
      required: [id, vendorNumber, priceCents]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        itemId: { $ref: '#/components/schemas/Uuid' }
        vendorNumber: { $ref: '#/components/schemas/VendorNumber' }
        priceCents: { $ref: '#/components/schemas/PriceCents' }
    SaleCreate:
      type: object
      required:
        - id
        - bazaarId
        - registerId
        - cashierId
        - createdAt
        - totalCents
        - tenderedCents
        - changeCents
        - lines
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        registerId: { $ref: '#/components/schemas/Uuid' }
        cashierId: { $ref: '#/components/schemas/Uuid' }
        createdAt: { type: string, format: date-time }
        totalCents: { $ref: '#/components/schemas/AmountCents' }
        tenderedCents: { $ref: '#/components/schemas/AmountCents' }
        changeCents: { $ref: '#/components/schemas/AmountCents' }
        lines:
          type: array
          items: { $ref: '#/components/schemas/SaleLineCreate' }
          minItems: 1
          maxItems: 999
    SaleLine:
      type: object
      required: [id, saleId, vendorId, vendorNumber, priceCents, manual]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        saleId: { $ref: '#/components/schemas/Uuid' }
        itemId: { $ref: '#/components/schemas/Uuid' }
        vendorId: { $ref: '#/components/schemas/Uuid' }
        vendorNumber: { type: integer }
        priceCents: { type: integer }
        manual: { type: boolean }
        code: { $ref: '#/components/schemas/ItemCode' }
        description: { type: string }
        size: { type: string }
    Sale:
      type: object
      required:
        - id
        - bazaarId
        - registerId
        - deviceName
        - cashierId
        - cashierName
        - createdAt
        - totalCents
        - tenderedCents
        - changeCents
        - status
        - syncState
        - isSettled
        - version
        - lines
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        registerId: { $ref: '#/components/schemas/Uuid' }
        deviceName: { type: string }
        cashierId: { $ref: '#/components/schemas/Uuid' }
        cashierName: { type: string }
        createdAt: { type: string, format: date-time }
        totalCents: { type: integer }
        tenderedCents: { type: integer }
        changeCents: { type: integer }
        status: { $ref: '#/components/schemas/SaleStatus' }
        syncState: { $ref: '#/components/schemas/SyncState' }
        conflictReason: { $ref: '#/components/schemas/ConflictReason' }
        replacesSaleId: { $ref: '#/components/schemas/Uuid' }
        replacedBySaleId: { $ref: '#/components/schemas/Uuid' }
        voidedAt: { type: string, format: date-time }
        isSettled:
          description: A final settlement counts the sale, so it cannot be voided.
          type: boolean
        version:
          description: The bazaar version of the last change to the sale.
          type: integer
          format: int64
        lines: { type: array, items: { $ref: '#/components/schemas/SaleLine' } }
    SaleVoid:
      type: object
      properties:
        replacementLines:
          type: array
          items: { $ref: '#/components/schemas/SaleLineCreate' }
          maxItems: 999
    SaleList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Sale' } }
        nextCursor: { type: string, nullable: true }
    DisputeReason:
      type: string
      enum: [already_sold, withdrawn, deleted, vendor_deleted, carried_over, sold_in_next_bazaar]
    DisputedLine:
      description: >-
        `otherSale` is the sale that owns an already sold item.
      type: object
      required: [lineId, reason]
      properties:
        lineId: { $ref: '#/components/schemas/Uuid' }
        reason: { $ref: '#/components/schemas/DisputeReason' }
        otherSale: { $ref: '#/components/schemas/Sale' }
    Conflict:
      type: object
      required: [sale, disputedLines]
      properties:
        sale: { $ref: '#/components/schemas/Sale' }
        disputedLines: { type: array, items: { $ref: '#/components/schemas/DisputedLine' } }
    ConflictList:
      type: object
      required: [data, nextCursor, totalCount, lateSaleCount, lateSaleTotalCents]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Conflict' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
        lateSaleCount: { type: integer }
        lateSaleTotalCents: { type: integer }
    LateSaleAcceptance:
      type: object
      required: [acceptedCount]
      properties:
        acceptedCount: { type: integer }

    SettlementStatus:
      type: string
      enum: [draft, final, paid]
    PaymentFilter:
      description: >-
        `unpaid` selects settlements whose `outstandingCents` is above 0; `paid` selects the others
        in status `paid`.
      type: string
      enum: [paid, unpaid]
    Settlement:
      type: object
      required:
        - id
        - bazaarId
        - vendorId
        - vendorNumber
        - vendorName
        - isPlaceholder
        - grossCents
        - commissionPct
        - commissionCents
        - feesCents
        - labelFeesCents
        - labelFeeItemCount
        - participationFeeCents
        - participationFeeStatus
        - waivedCents
        - roundingCents
        - payoutCents
        - paidCents
        - outstandingCents
        - status
        - generatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bazaarId: { $ref: '#/components/schemas/Uuid' }
        vendorId: { $ref: '#/components/schemas/Uuid' }
        vendorNumber: { type: integer }
        vendorName: { type: string }
        isPlaceholder: { type: boolean }
        grossCents: { type: integer }
        commissionPct: { type: number, format: double }
        commissionCents: { type: integer }
        feesCents:
          description: >-
            `labelFeesCents` plus `participationFeeCents`.
          type: integer
        labelFeesCents: { type: integer }
        labelFeeItemCount: { type: integer }
        participationFeeCents:
          description: 0 when waived or prepaid.
          type: integer
        participationFeeStatus: { $ref: '#/components/schemas/ParticipationFeeStatus' }
        waivedCents:
          description: The amount by which commission and fees exceed gross.
          type: integer
        roundingCents: { type: integer }
        payoutCents:
          description: Gross minus commission and fees, plus `waivedCents` and `roundingCents`.
          type: integer
        paidCents: { type: integer }
        outstandingCents:
          description: The payout as it would be computed now, minus `paidCents`.
          type: integer
        status: { $ref: '#/components/schemas/SettlementStatus' }
        generatedAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time }
    SettlementLine:
      type: object
      required: [id, manual, priceCents, soldAt, isLate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        manual: { type: boolean }
        code: { $ref: '#/components/schemas/ItemCode' }
        description: { type: string }
        size: { type: string }
        priceCents: { type: integer }
        labelPriceCents:
          description: The price of the item, where it differs from `priceCents`.
          type: integer
        soldAt: { type: string, format: date-time }
        isLate:
          description: Counted after finalizing, and so not in `grossCents`.
          type: boolean
    UnsoldItem:
      type: object
      required: [id, code, description, priceCents, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        code: { $ref: '#/components/schemas/ItemCode' }
        description: { type: string }
        size: { type: string }
        priceCents: { type: integer }
        status: { $ref: '#/components/schemas/ItemStatus' }
        pickupStatus: { $ref: '#/components/schemas/PickupStatus' }
    DenominationCount:
      type: object
      required: [valueCents, count, isNote]
      properties:
        valueCents: { type: integer }
        count: { type: integer }
        isNote: { type: boolean }
    CashBreakdown:
      type: object
      required: [totalCents, denominations, remainderCents]
      properties:
        totalCents: { type: integer }
        denominations:
          description: Largest first. Empty unless the currency is EUR, CHF, GBP or USD.
          type: array
          items: { $ref: '#/components/schemas/DenominationCount' }
        remainderCents:
          description: The part of `totalCents` that no note or coin covers.
          type: integer
    SettlementDetail:
      description: >-
        `cashBreakdown` and `epcPayload` are for `outstandingCents`.
      allOf:
        - $ref: '#/components/schemas/Settlement'
        - type: object
          required: [soldLines, unsoldItems, cashBreakdown]
          properties:
            soldLines: { type: array, items: { $ref: '#/components/schemas/SettlementLine' } }
            unsoldItems: { type: array, items: { $ref: '#/components/schemas/UnsoldItem' } }
            cashBreakdown: { $ref: '#/components/schemas/CashBreakdown' }
            payoutNote: { type: string }
            iban: { type: string }
            epcPayload:
              description: >-
                The text of the EPC QR code, for a euro payout to a vendor with an IBAN.
              type: string
    SettlementTotals:
      type: object
      required:
        - vendorCount
        - paidCount
        - unpaidCount
        - grossCents
        - commissionCents
        - feesCents
        - waivedCents
        - roundingCents
        - payoutCents
        - paidCents
        - outstandingCents
        - unpaidCents
        - registerRevenueCents
      properties:
        vendorCount: { type: integer }
        paidCount: { type: integer }
        unpaidCount: { type: integer }
        grossCents: { type: integer }
        commissionCents: { type: integer }
        feesCents: { type: integer }
        waivedCents: { type: integer }
        roundingCents: { type: integer }
        payoutCents: { type: integer }
        paidCents: { type: integer }
        outstandingCents: { type: integer }
        unpaidCents:
          description: The sum of the outstanding amounts above 0, which no overpayment offsets.
          type: integer
        registerRevenueCents:
          description: The total of all completed sales now, to compare with `grossCents`.
          type: integer
    PlaceholderVendor:
      type: object
      required: [id, number]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        number: { type: integer }
    SettlementList:
      description: Only `data` and `nextCursor` depend on the filters.
      type: object
      required: [data, nextCursor, totals, isOutdated, conflictCount, placeholderVendors]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Settlement' } }
        nextCursor: { type: string, nullable: true }
        totals: { $ref: '#/components/schemas/SettlementTotals' }
        isOutdated:
          description: Regenerating would change a draft.
          type: boolean
        conflictCount: { type: integer }
        placeholderVendors:
          type: array
          items: { $ref: '#/components/schemas/PlaceholderVendor' }
    SettlementFinalization:
      type: object
      properties:
        ignoredRegisterIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
          maxItems: 1000
    Payment:
      description: >-
        `paidCents` is the total handed over so far.
      type: object
      required: [paidCents]
      properties:
        paidCents: { $ref: '#/components/schemas/AmountCents' }

    HourlyRevenue:
      type: object
      required: [startsAt, revenueCents, saleCount]
      properties:
        startsAt: { type: string, format: date-time }
        revenueCents: { type: integer }
        saleCount: { type: integer }
    VendorSales:
      type: object
      required: [vendorId, vendorNumber, vendorName, soldCount, revenueCents]
      properties:
        vendorId: { $ref: '#/components/schemas/Uuid' }
        vendorNumber: { type: integer }
        vendorName: { type: string }
        soldCount: { type: integer }
        revenueCents: { type: integer }
    CashierRevenue:
      type: object
      required: [cashierId, displayName, saleCount, revenueCents]
      properties:
        cashierId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        saleCount: { type: integer }
        revenueCents: { type: integer }
    Reports:
      type: object
      required:
        - saleDates
        - saleCount
        - lineCount
        - revenueCents
        - itemCount
        - soldItemCount
        - revenueByHour
        - itemsSoldByVendor
        - sellThroughPct
        - revenueByCashier
        - averageBasketCents
      properties:
        saleDates:
          description: The days that have sales, regardless of `date`.
          type: array
          items: { type: string, format: date }
        saleCount: { type: integer }
        lineCount: { type: integer }
        revenueCents: { type: integer }
        itemCount: { type: integer }
        soldItemCount: { type: integer }
        revenueByHour:
          description: Hours that have sales, in time order.
          type: array
          items: { $ref: '#/components/schemas/HourlyRevenue' }
        itemsSoldByVendor:
          description: Highest `soldCount` first.
          type: array
          items: { $ref: '#/components/schemas/VendorSales' }
        sellThroughPct: { type: number, format: double }
        revenueByCashier:
          description: Highest revenue first.
          type: array
          items: { $ref: '#/components/schemas/CashierRevenue' }
        averageBasketCents: { type: integer }
    ExportName:
      type: string
      enum:
        - vendors
        - items
        - vendors-template
        - items-template
        - sales
        - settlements
        - revenue-by-hour
        - items-sold-by-vendor
        - sell-through
        - revenue-by-cashier
        - average-basket

    PortalLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
    VendorMailingKind:
      type: string
      enum: [links, results]
    VendorMailingCreate:
      type: object
      required: [id, kind]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/VendorMailingKind' }
    VendorMailing:
      type: object
      required: [id, kind, recipientCount, skippedCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/VendorMailingKind' }
        recipientCount: { type: integer }
        skippedCount:
          description: Vendors without an e-mail address, or past the limit per recipient.
          type: integer

    SupportMessage:
      type: object
      required: [id, userId, subject, body, appVersion, sentAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Uuid' }
        subject: { type: string }
        body: { type: string }
        appVersion: { type: string }
        sentAt: { type: string, format: date-time }
    SupportMessageCreate:
      type: object
      required: [subject, body, appVersion]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        subject: { type: string, minLength: 1, maxLength: 200 }
        body: { type: string, minLength: 1, maxLength: 10000 }
        appVersion: { type: string, minLength: 1, maxLength: 50 }
    SupportMessageList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/SupportMessage' } }
        nextCursor: { type: string, nullable: true }
