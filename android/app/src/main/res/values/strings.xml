<resources>
    <string name="health_rationale_title">How Hapjang uses Health Connect</string>
    <string name="health_rationale_body">Hapjang saves each bowing session as a workout and each meditation as mindful minutes.\n\nOnly start and end times are written, and nothing is read back. Deleting a session in Hapjang deletes it from Health Connect too.\n\nNothing from Health Connect is sent to a server or used for ads. You can turn saving off at any time, and Hapjang keeps all of its own records either way.</string>
    <string name="health_rationale_close">Close</string>
</resources>
